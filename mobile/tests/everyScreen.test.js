// Opens each scene through the phone's entry point, with the dev server's data.
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";

import { navigationRef } from "../src/navigation/navigationRef";
import { openRoute } from "../src/navigation/openRoute";
import * as routesByFeature from "../src/navigation/routes";
import { completeSignIn } from "../src/store/account";
import { queryClient } from "../src/store/queryClient";

import { forwardRequests, nodeFetch, startDevServer } from "./support/devServer";

// Both presets run at the same time, so each has its own server.
process.env.E2E_PORT = Number(process.env.E2E_PORT ?? 8100) + (Platform.OS === "ios" ? 5 : 6);
const { signInAs } = require("../../e2e/support/api");
const { API_URL } = require("../../e2e/support/environment");
const { SCENES: BROWSER_SCENES } = require("../../e2e/support/scenes");

jest.mock("@playwright/test", () => ({}));
// Its delayed requests would continue into the next scene.
jest.mock("../src/hooks/useOfflinePrefetch", () => ({ useOfflinePrefetch: jest.fn() }));

async function findVideoRoom(worker) {
  const task = (await worker.getItems("/tasks")).findLast(({ videoRoomId }) => videoRoomId);
  return { roomId: task.videoRoomId, title: "Life orientation" };
}

// A scene's `prepare` steps need a browser, so a scene that differs from another only by them is omitted.
const hasPlainEquivalent = (scene) =>
  BROWSER_SCENES.some(({ route, prepare }) => route === scene.route && !prepare);
const SCENES = [
  ...BROWSER_SCENES.filter((scene) => !(scene.prepare && hasPlainEquivalent(scene))),
  { name: "staff-outbox", login: "staff@example.com", route: "Outbox" },
  { name: "worker-room", login: "worker@example.com", route: "Room", getParams: findVideoRoom },
];

let PhoneApp;
let stopDevServer;

beforeAll(async () => {
  global.fetch = nodeFetch;
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  PhoneApp = registerComponent.mock.lastCall[1]();
  stopDevServer = await startDevServer(API_URL);
});

beforeEach(() => forwardRequests(API_URL));

afterAll(() => stopDevServer());

async function openScene({ login, route, getParams }) {
  const user = login && (await signInAs(login));
  const params = await getParams?.(user);
  if (user) await completeSignIn({ token: user.token, user: await user.get("/me") }, "en");
  render(<PhoneApp />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => openRoute(route, params));
  await waitFor(() =>
    expect([queryClient.isFetching(), screen.queryAllByLabelText("Loading").length]).toEqual([0, 0]),
  );
}

test("every route has a scene", () => {
  const routes = Object.values(routesByFeature)
    .flat()
    .filter((route) => route.tabOrder !== 1);

  expect(
    routes.map(({ name }) => name).filter((name) => !SCENES.some((scene) => scene.route === name)),
  ).toEqual([]);
});

test.each(SCENES)("$name opens with no console warning", async (scene) => {
  const messages = [];
  for (const method of ["warn", "error"]) {
    jest.spyOn(console, method).mockImplementation((...args) => messages.push(args.join(" ")));
  }

  await openScene(scene);

  expect(messages).toEqual([]);
});
