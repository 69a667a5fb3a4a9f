import { screen } from "@testing-library/react-native";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

test.each([
  ["Schedule", "/schedule"],
  ["Requests", "/accompany-requests"],
])("%s shows Retry when only %s fails", async (routeName, failingPath) => {
  await signInAs("staff");
  mockServer.onGet(failingPath).reply(502);
  mockServer.onGet(/^\/(workers|tasks|deadlines|consultations)$/).reply(200, buildPage([]));

  await renderApp(routeName);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
