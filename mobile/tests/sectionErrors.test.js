import { screen } from "@testing-library/react-native";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

test("a supporter's home reports a failure to load the assigned tasks", async () => {
  await signInAs("supporter");
  mockServer.onGet(/^\/(buddy-pairs|accompany-requests)$/).reply(200, buildPage([]));
  mockServer.onGet("/tasks").reply(502);

  await renderApp();

  await screen.findByText("Nothing is waiting for your answer.");
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("the attachment section offers Retry when the server is unreachable", async () => {
  await signInAs("worker");
  mockServer.onGet("/attachments").networkError();

  await renderApp("Documents");

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
