import { apiClient } from "./client";

/** @returns {Promise<import("./schema").components["schemas"]["HousingResponse"]>} */
export const fetchHousing = (workerId) => apiClient.get(`/workers/${workerId}/housing`);
