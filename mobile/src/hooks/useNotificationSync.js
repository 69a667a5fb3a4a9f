import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";

import { getAdapters } from "../adapters/registry";
import { fetchReminders, registerPushToken } from "../api/notifications";
import { scheduleReminders, showPush } from "../store/deviceNotifications";
import { visibleThreadId$ } from "../store/messageHistory";
import { invalidateResources, queryClient } from "../store/queryClient";
import { reportError } from "../utils/errors";

import { openNotification, UNREAD_COUNT_QUERY, useNotificationPermission } from "./useNotifications";
import { useIsSocketConnected, useSocketEvent } from "./useSocket";

const REMINDERS_QUERY_KEY = ["me", "reminders"];
const REMINDER_SOURCES = ["tasks", "lessons", "accompany-requests", "notification-settings"];

const invalidateReminders = () => queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY });

function useReminderSchedule(isPermitted) {
  const { data } = useQuery({ queryKey: REMINDERS_QUERY_KEY, queryFn: fetchReminders, enabled: isPermitted });
  useEffect(() => {
    if (isPermitted && data) scheduleReminders(data.items);
  }, [isPermitted, data]);

  useSocketEvent("task:updated", invalidateReminders);
  useSocketEvent("resource:changed", ({ resources }) => {
    if (resources.some((resource) => REMINDER_SOURCES.includes(resource))) invalidateReminders();
  });
}

function usePushDelivery(isPermitted) {
  useEffect(() => {
    if (isPermitted) getAdapters().backgroundTask.startBackgroundTask().catch(reportError);
  }, [isPermitted]);

  const canRegister = useIsSocketConnected() && isPermitted;
  useEffect(() => {
    // The socket gateway addresses a device by its session, so any unique token serves.
    if (canRegister) registerPushToken(randomUUID()).catch(reportError);
  }, [canRegister]);

  useSocketEvent("push", (push) => {
    const isOnScreen = push.data.route === "Thread" && push.data.params.threadId === visibleThreadId$.peek();
    if (isPermitted && !isOnScreen) showPush(push).catch(reportError);
  });
}

function useIconBadge() {
  const unreadCount = useQuery(UNREAD_COUNT_QUERY).data?.unreadCount;
  useEffect(() => {
    if (unreadCount !== undefined) getAdapters().notifications.setBadgeCount(unreadCount).catch(reportError);
  }, [unreadCount]);
}

/** Connects the inbox to the operating system. Mounted once per sign-in, after the navigator. */
export function useNotificationSync() {
  const isPermitted = useNotificationPermission().status === "granted";
  useEffect(() => getAdapters().notifications.subscribeToTaps(openNotification), []);
  useSocketEvent("notify", () => invalidateResources("notifications"));
  usePushDelivery(isPermitted);
  useReminderSchedule(isPermitted);
  useIconBadge();
}
