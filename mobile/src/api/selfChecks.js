import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_SelfCheckResponse_"]>} */
export const fetchSelfChecks = (params) => apiClient.get("/self-checks", { params });
