import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_NotificationResponse_"]>} */
export const fetchNotifications = (params) => apiClient.get("/notifications", { params });

/** @returns {Promise<Schemas["UnreadCountResponse"]>} */
export const fetchUnreadNotificationCount = () => apiClient.get("/notifications/unread-count");

export const markNotificationRead = (notificationId) =>
  apiClient.post(`/notifications/${notificationId}/read`);

export const markNotificationsReadUntil = (until) => apiClient.post("/notifications/read", { until });

/** @returns {Promise<Schemas["NotificationSettingsResponse"]>} */
export const fetchNotificationSettings = () => apiClient.get("/notification-settings");

export const registerPushToken = (token) => apiClient.post("/push-tokens", { token });

/** @returns {Promise<Schemas["Page_ReminderResponse_"]>} */
export const fetchReminders = () => apiClient.get("/reminders");
