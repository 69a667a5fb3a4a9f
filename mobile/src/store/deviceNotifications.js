// What the operating system shows for the signed-in user: notifications, reminders and the icon badge.
import { getAdapters } from "../adapters/registry";
import { toTimestamp } from "../utils/dates";
import { reportError } from "../utils/errors";

import { getSessionUserId } from "./session";
import { buildUserKey, readJson, writeJson } from "./storage";

let lastReminderUpdate = Promise.resolve();

const buildLastShownKey = () => buildUserKey(getSessionUserId(), "last-shown-notification");

/** The creation time of the newest notification that this device has shown. */
export const readLastShownTimestamp = async () => (await readJson(buildLastShownKey())) ?? 0;

/** Takes the payload of the `push` socket event. */
export async function showPush({ title, body, data }) {
  if (!getSessionUserId()) return;
  await Promise.all([
    getAdapters().notifications.showNotification({ id: data.id, title, body, data }),
    writeJson(buildLastShownKey(), toTimestamp(data.createdAt)),
  ]);
}

/** Updates run in order, so that one in progress cannot schedule a reminder after a sign-out. */
export function scheduleReminders(reminders) {
  const notifications = reminders
    .map(({ id, title, body, route, params, remindAt }) => ({
      id,
      title,
      body,
      data: { route, params },
      timestamp: toTimestamp(remindAt),
    }))
    .filter(({ timestamp }) => timestamp > Date.now());
  lastReminderUpdate = lastReminderUpdate
    .then(() => getAdapters().notifications.replaceReminders(notifications))
    .catch(reportError);
  return lastReminderUpdate;
}

export async function clearDeviceNotifications() {
  const { backgroundTask, notifications } = getAdapters();
  await Promise.all([
    scheduleReminders([]),
    notifications.dismissNotifications(),
    notifications.setBadgeCount(0),
    backgroundTask.stopBackgroundTask(),
  ]);
}
