import { getAdapters } from "../adapters/registry";
import { fetchNotifications, fetchNotificationSettings, fetchReminders } from "../api/notifications";
import { toTimestamp } from "../utils/dates";

import { resetAccountState, restoreSession } from "./account";
import { readLastShownTimestamp, scheduleReminders, showPush } from "./deviceNotifications";
import { getSessionUserId } from "./session";

const MAX_SHOWN_PER_POLL = 5;

async function showMissedNotifications() {
  const [{ items: unreadNotifications }, { mutedCategories }, lastShownTimestamp] = await Promise.all([
    fetchNotifications({ unread: true }),
    fetchNotificationSettings(),
    readLastShownTimestamp(),
  ]);
  const missedNotifications = unreadNotifications
    .filter(
      ({ category, createdAt }) =>
        !mutedCategories.includes(category) && toTimestamp(createdAt) > lastShownTimestamp,
    )
    .slice(0, MAX_SHOWN_PER_POLL)
    .reverse();
  for (const { id, title, body, route, params, createdAt } of missedNotifications) {
    await showPush({ title, body, data: { id, route, params, createdAt } });
  }
  // On Android, a count of 0 dismisses every visible notification, reminders included.
  if (unreadNotifications.length > 0)
    await getAdapters().notifications.setBadgeCount(unreadNotifications.length);
}

/** The background task. No push reaches a closed app, so it fetches what arrived meanwhile. */
export async function pollInbox() {
  if (!getSessionUserId()) await restoreSession();
  if (!getSessionUserId() || (await getAdapters().notifications.getPermissionStatus()) !== "granted") return;
  try {
    await showMissedNotifications();
    await scheduleReminders((await fetchReminders()).items);
  } catch (error) {
    if (error.status !== 401) throw error;
    await resetAccountState();
  }
}
