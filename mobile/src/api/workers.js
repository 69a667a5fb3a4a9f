import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_WorkerResponse_"]>} */
export const fetchWorkers = (params) => apiClient.get("/workers", { params });

/** @returns {Promise<Schemas["WorkerResponse"]>} */
export const fetchWorker = (workerId) => apiClient.get(`/workers/${workerId}`);

/** @returns {Promise<Schemas["WorkerCountsResponse"]>} */
export const fetchWorkerCounts = () => apiClient.get("/workers/counts");

/** @returns {Promise<Schemas["EmployerListResponse"]>} */
export const fetchEmployers = () => apiClient.get("/workers/employers");

/** @returns {Promise<Schemas["InviteCodeResponse"]>} */
export const createWorkerInvite = (workerId) => apiClient.post(`/workers/${workerId}/invite`);
