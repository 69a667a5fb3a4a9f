import { useQuery } from "@tanstack/react-query";

import { getAdapters } from "../adapters/registry";
import {
  fetchNotifications,
  fetchNotificationSettings,
  fetchUnreadNotificationCount,
  markNotificationRead,
  markNotificationsReadUntil,
} from "../api/notifications";
import i18n from "../i18n";
import { openRoute } from "../navigation/openRoute";
import { submitMutation } from "../store/outboxActions";
import { invalidateResources } from "../store/queryClient";
import { getSessionUserId } from "../store/session";
import { reportError } from "../utils/errors";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const SETTINGS_RESOURCE = "notification-settings";

export const UNREAD_COUNT_QUERY = {
  queryKey: ["notifications", "badge"],
  queryFn: fetchUnreadNotificationCount,
};

export const useNotifications = () =>
  useRecordList({ resource: "notifications", fetchPage: fetchNotifications });

export const useUnreadNotificationCount = () => useCachedQuery(UNREAD_COUNT_QUERY).data?.unreadCount ?? 0;

/** Opens the notification's record, also offline. A reminder has no `id`. */
export function openNotification({ id, route, params, readAt }) {
  openRoute(route, params);
  if (id && !readAt) markNotificationRead(id).then(() => invalidateResources("notifications"), reportError);
}

export async function markAllNotificationsRead(newestNotification) {
  await markNotificationsReadUntil(newestNotification.createdAt);
  await invalidateResources("notifications");
}

export function useNotificationSettings() {
  return useRecord({
    resource: SETTINGS_RESOURCE,
    recordId: getSessionUserId(),
    fetchRecord: fetchNotificationSettings,
  });
}

export function updateNotificationSettings(settings, changes) {
  return submitMutation({
    resource: SETTINGS_RESOURCE,
    recordId: settings.id,
    method: "PATCH",
    path: `/${SETTINGS_RESOURCE}`,
    body: changes,
    parentIds: [],
    title: i18n.t("notifications:settings.title"),
  });
}

/** The system's permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { data: status, refetch } = useQuery({
    queryKey: ["me", "notificationPermission"],
    queryFn: () => getAdapters().notifications.getPermissionStatus(),
    persister: undefined,
    staleTime: 0,
  });

  async function enableNotifications() {
    if (status === "denied") await getAdapters().appSettings.openAppSettings();
    else await getAdapters().notifications.requestPermission();
    await refetch();
  }

  return { status, enableNotifications };
}
