import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

test("a consultation whose sole reader is inactive offers Share instead of Reply", async () => {
  const worker = await signInAs("worker");
  mockServer.onGet("/consultations/consultation-1").reply(200, {
    id: "consultation-1",
    workerId: worker.id,
    topic: "pay",
    statementKeys: [],
    message: "My pay was short",
    receivedAt: "2026-04-01T09:00:00+09:00",
    status: "open",
    soleReaderId: "former-staff",
    soleReaderName: "Ken Doi",
    isSoleReaderInactive: true,
  });

  await renderApp("Consultation", { consultationId: "consultation-1" });

  expect(await screen.findByText(/no staff can read this/)).toBeOnTheScreen();
  expect(screen.getByText("No reader")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reply" })).not.toBeOnTheScreen();
});

test("resending a self-check replaces a former sole reader with the reader that the form names", async () => {
  const worker = await signInAs("worker");
  const selfCheck = {
    id: "self-check-1",
    workerId: worker.id,
    answers: { pay: { hasProblem: true, details: "" } },
    language: "en",
    soleReaderId: "former-staff",
  };
  mockServer.onGet("/self-checks").reply(200, buildPage([selfCheck]));
  mockServer.onGet("/consultations/readers").reply(200, buildPage([{ id: "lead", displayName: "Mio Ueda" }]));
  mockServer.onPatch("/self-checks/self-check-1").reply(200, { ...selfCheck, soleReaderId: null });
  await renderApp("SelfCheck");
  await screen.findByText(/Mio Ueda will read this/);

  await userEvent.press(screen.getByRole("button", { name: "Send answers" }));

  await waitFor(() => expect(mockServer.history.patch).toHaveLength(1));
  expect(JSON.parse(mockServer.history.patch[0].data)).toMatchObject({ soleReaderId: null });
});

test("the consultation form warns when the worker has no active reader", async () => {
  await signInAs("worker");
  mockServer.onGet("/consultations/readers").reply(200, buildPage([]));

  await renderApp("HelpForm", { topic: "pay" });

  expect(await screen.findByText(/You have no support staff right now/)).toBeOnTheScreen();
});
