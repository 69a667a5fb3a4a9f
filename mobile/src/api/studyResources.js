import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_StudyResourceResponse_"]>} */
export const fetchStudyResources = (params) => apiClient.get("/study-resources", { params });

/** @returns {Promise<Schemas["StudyResourceResponse"]>} */
export const fetchStudyResource = (resourceId) => apiClient.get(`/study-resources/${resourceId}`);
