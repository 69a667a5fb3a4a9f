import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_JobChangeCaseResponse_"]>} */
export const fetchJobChangeCases = (params) => apiClient.get("/job-change-cases", { params });

/** @returns {Promise<Schemas["JobChangeCaseResponse"]>} */
export const fetchJobChangeCase = (caseId) => apiClient.get(`/job-change-cases/${caseId}`);
