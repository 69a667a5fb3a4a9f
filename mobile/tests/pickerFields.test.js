import { screen, userEvent } from "@testing-library/react-native";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

test("choosing a teacher closes the sheet and shows the name in the field", async () => {
  const staff = await signInAs("staff");
  mockServer.onGet("/users").reply(200, buildPage([staff]));
  mockServer.onGet("/supporters").reply(200, buildPage([{ id: "supporter-1", displayName: "Fumiko Mori" }]));
  await renderApp("LessonForm");

  await pressButton("Teacher · Aya Ito");
  await pressButton(/Fumiko Mori/);

  expect(screen.getAllByRole("button", { name: /Fumiko Mori/ })).toHaveLength(1);
  expect(screen.getByRole("button", { name: "Teacher · Fumiko Mori" })).toBeOnTheScreen();
});

test("choosing a single worker closes the sheet and shows the name in the field", async () => {
  await signInAs("staff");
  await renderApp("ConsultationIntake");
  mockServer.onGet("/workers").reply(200, buildPage([{ id: "worker-1", displayName: "Sukardi" }]));

  await pressButton("Worker");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Sukardi/ }));

  expect(screen.queryByRole("checkbox", { name: /Sukardi/ })).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Worker · Sukardi" })).toBeOnTheScreen();
});

test("pressing the selected worker again empties a single-worker field", async () => {
  await signInAs("staff");
  await renderApp("PlanChangeForm");
  mockServer.onGet("/workers").reply(200, buildPage([{ id: "worker-1", displayName: "Sukardi" }]));
  await pressButton("Worker");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Sukardi/ }));

  await pressButton("Worker · Sukardi");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Sukardi/ }));

  expect(screen.getByRole("button", { name: "Worker" })).toHaveTextContent(/Choose/);
});
