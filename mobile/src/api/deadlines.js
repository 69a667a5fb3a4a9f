import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_DeadlineResponse_"]>} */
export const fetchDeadlines = (params) => apiClient.get("/deadlines", { params });

/** @returns {Promise<Schemas["DeadlineResponse"]>} */
export const fetchDeadline = (deadlineId) => apiClient.get(`/deadlines/${deadlineId}`);

/** @returns {Promise<Schemas["DeadlineSummaryResponse"]>} */
export const fetchDeadlineSummary = () => apiClient.get("/deadlines/summary");

/** @returns {Promise<Schemas["CaseloadWarningsResponse"]>} */
export const fetchCaseloadWarnings = () => apiClient.get("/caseload-warnings");
