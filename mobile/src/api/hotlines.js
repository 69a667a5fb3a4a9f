import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_HotlineResponse_"]>} */
export const fetchHotlines = (params) => apiClient.get("/hotlines", { params });

/** @returns {Promise<Schemas["HotlineResponse"]>} */
export const fetchHotline = (hotlineId) => apiClient.get(`/hotlines/${hotlineId}`);
