import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_EventResponse_"]>} */
export const fetchEvents = (params) => apiClient.get("/events", { params });

/** @returns {Promise<Schemas["EventResponse"]>} */
export const fetchEvent = (eventId) => apiClient.get(`/events/${eventId}`);
