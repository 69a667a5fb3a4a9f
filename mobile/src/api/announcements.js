import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_AnnouncementResponse_"]>} */
export const fetchAnnouncements = (params) => apiClient.get("/announcements", { params });

/** @returns {Promise<Schemas["AnnouncementResponse"]>} */
export const fetchAnnouncement = (announcementId) => apiClient.get(`/announcements/${announcementId}`);

export const markAnnouncementRead = (announcementId) =>
  apiClient.post(`/announcements/${announcementId}/read`);

/** @returns {Promise<Schemas["Page_RecipientResponse_"]>} */
export const fetchAnnouncementRecipients = ({ announcementId, ...params }) =>
  apiClient.get(`/announcements/${announcementId}/recipients`, { params });
