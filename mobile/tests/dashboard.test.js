import { screen, userEvent } from "@testing-library/react-native";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

beforeEach(() => signInAs("staff"));

test("a server error shows Retry, which loads the list", async () => {
  mockServer.onGet("/workers").replyOnce(502).onGet("/workers").reply(200, buildPage([]));
  await renderApp();

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("button", { name: "Add your first worker" })).toBeOnTheScreen();
});

test("an unreachable server with no cache shows Needs connection", async () => {
  mockServer.onAny().networkError();

  await renderApp();

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});

test("a timeout shows a retry message", async () => {
  mockServer.onGet("/workers").timeout();

  await renderApp();

  expect(await screen.findByText("This is taking too long. Please try again.")).toBeOnTheScreen();
});
