import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_DutyOverrideResponse_"]>} */
export const fetchDutyOverrides = (params) => apiClient.get("/duty-overrides", { params });
