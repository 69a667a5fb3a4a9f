import { screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";

import { resetAccountState } from "../src/store/account";
import { pollInbox } from "../src/store/inboxPolling";
import { getSessionUserId, session$ } from "../src/store/session";

import { buildPage, mockServer } from "./support/mockServer";
import { mountApp } from "./support/renderApp";
import { signInAs } from "./support/session";

const NOTIFICATION = {
  id: "notification-1",
  category: "tasks",
  title: "New task",
  body: "Open a bank account",
  route: "Checklist",
  params: {},
  createdAt: "2027-01-10T01:00:00Z",
};

function mockInbox({ notifications = [NOTIFICATION], mutedCategories = [], reminders = [] } = {}) {
  mockServer.onGet("/notifications").reply(200, buildPage(notifications));
  mockServer.onGet("/notification-settings").reply(200, { mutedCategories });
  mockServer.onGet("/reminders").reply(200, buildPage(reminders));
}

const listScheduledRequests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await signInAs("worker");
});

test("a poll after a background launch restores the session and shows what arrived", async () => {
  session$.assign({ user: null, token: null });
  mockInbox();

  await pollInbox();

  expect(listScheduledRequests()).toMatchObject([
    { content: { title: "New task", data: { route: "Checklist" } } },
  ]);
});

test("a second poll does not show a notification again", async () => {
  mockInbox();
  await pollInbox();

  await pollInbox();

  expect(listScheduledRequests()).toHaveLength(1);
});

test("a poll skips a muted category", async () => {
  mockInbox({ mutedCategories: ["tasks"] });

  await pollInbox();

  expect(listScheduledRequests()).toEqual([]);
});

test("a poll of an empty inbox does not clear the badge, which would dismiss Android's reminders", async () => {
  mockInbox({ notifications: [] });

  await pollInbox();

  expect(Notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});

test("only future reminders are scheduled", async () => {
  const reminders = ["2000-01-01T00:00:00Z", "2099-01-01T00:00:00Z"].map((remindAt) => ({
    ...NOTIFICATION,
    remindAt,
  }));
  mockInbox({ notifications: [], reminders });

  await pollInbox();

  expect(listScheduledRequests()).toMatchObject([{ trigger: { type: "date", date: Date.UTC(2099, 0) } }]);
});

test("a poll with a revoked token ends the session", async () => {
  mockServer.onGet().reply(401, { code: "unauthorized" });

  await pollInbox();

  expect(getSessionUserId()).toBeUndefined();
});

test("ending the session removes the user's reminders and visible notifications", async () => {
  await resetAccountState();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("the notification that launched the app opens its screen", async () => {
  const content = { data: { route: "Announcements", params: {} } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });

  mountApp();

  expect(await screen.findByRole("heading", { name: "Announcements" })).toBeOnTheScreen();
});
