import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_SupporterResponse_"] | Schemas["Page_AdminSupporterResponse_"]>} */
export const fetchSupporters = (params) => apiClient.get("/supporters", { params });

/** @returns {Promise<Schemas["SupporterResponse"] | Schemas["AdminSupporterResponse"]>} */
export const fetchSupporter = (supporterId) => apiClient.get(`/supporters/${supporterId}`);

/** @returns {Promise<Schemas["SupporterCountsResponse"]>} */
export const fetchSupporterCounts = () => apiClient.get("/supporters/counts");
