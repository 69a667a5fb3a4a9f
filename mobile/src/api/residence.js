import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ResidenceRecordResponse"]>} */
export const fetchResidenceRecord = (workerId) => apiClient.get(`/workers/${workerId}/residence`);

/** @returns {Promise<Schemas["ResidenceRecordResponse"]>} */
export const patchResidenceRecord = (workerId, body) =>
  apiClient.patch(`/workers/${workerId}/residence`, body);
