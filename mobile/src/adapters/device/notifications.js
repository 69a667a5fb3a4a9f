import * as Notifications from "expo-notifications";

import i18n from "../../i18n";

const CHANNEL_ID = "default";
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android needs a channel before it can ask for permission or show anything. iOS ignores the call. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications:title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** @returns {Promise<"granted" | "undetermined" | "denied">} */
export async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

function scheduleNotification({ id, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

/** Replaces a visible notification that has the same `id`. */
export async function showNotification(notification) {
  await createChannel();
  await scheduleNotification(notification);
}

/** Each reminder is a notification with a `timestamp`. */
export async function replaceReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const reminder of reminders) {
    await scheduleNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.timestamp,
    });
  }
}

export const dismissNotifications = () => Notifications.dismissAllNotificationsAsync();

export const setBadgeCount = (count) => Notifications.setBadgeCountAsync(count);

/**
 * Enables banners in the foreground, and calls `listener(data)` for each tapped notification, including
 * the one that launched the app. Returns the unsubscribe function.
 */
export function subscribeToTaps(listener) {
  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
