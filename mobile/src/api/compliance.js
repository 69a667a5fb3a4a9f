import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_ComplianceRowResponse_"]>} */
export const fetchComplianceRows = (params) => apiClient.get("/compliance", { params });

/** @returns {Promise<Schemas["ComplianceRowResponse"]>} */
export const fetchComplianceRow = (workerId) => apiClient.get(`/compliance/${workerId}`);

/** @returns {Promise<Schemas["ComplianceTotalsResponse"]>} */
export const fetchComplianceTotals = (params) => apiClient.get("/compliance/totals", { params });

export const postMeetingReminder = (workerId) => apiClient.post(`/compliance/${workerId}/remind`);
