import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_ViolationReportResponse_"]>} */
export const fetchViolationReports = (params) => apiClient.get("/violation-reports", { params });

/** @returns {Promise<Schemas["ViolationReportResponse"]>} */
export const fetchViolationReport = (reportId) => apiClient.get(`/violation-reports/${reportId}`);
