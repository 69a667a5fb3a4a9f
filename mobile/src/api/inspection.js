import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_WorkerReadinessResponse_"]>} */
export const fetchUnreadyWorkers = (params) => apiClient.get("/readiness", { params });

/** @returns {Promise<Schemas["ReadinessSummaryResponse"]>} */
export const fetchReadinessSummary = () => apiClient.get("/readiness/summary");

/** @returns {Promise<Schemas["Page_AuditEventResponse_"]>} */
export const fetchAuditEvents = (params) => apiClient.get("/audit-events", { params });
