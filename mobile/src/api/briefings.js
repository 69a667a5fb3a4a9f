import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_BriefingResponse_"]>} */
export const fetchBriefings = (params) => apiClient.get("/briefings", { params });
