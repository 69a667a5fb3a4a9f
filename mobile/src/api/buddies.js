import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_PairResponse_"]>} */
export const fetchBuddyPairs = (params) => apiClient.get("/buddy-pairs", { params });

/** @returns {Promise<Schemas["PairResponse"]>} */
export const createBuddyPair = (body) => apiClient.post("/buddy-pairs", body);

/** @returns {Promise<Schemas["PairResponse"]>} */
export const updateBuddyPair = (pairId, body) => apiClient.patch(`/buddy-pairs/${pairId}`, body);

/** @returns {Promise<Schemas["Page_BuddyCandidateResponse_"]>} */
export const fetchBuddyCandidates = (params) => apiClient.get("/buddy-candidates", { params });

/** @returns {Promise<Schemas["Page_AccompanyRequestResponse_"]>} */
export const fetchAccompanyRequests = (params) => apiClient.get("/accompany-requests", { params });

/** @returns {Promise<Schemas["AccompanyRequestResponse"]>} */
export const fetchAccompanyRequest = (requestId) => apiClient.get(`/accompany-requests/${requestId}`);

/** @returns {Promise<Schemas["Page_VisitLogResponse_"]>} */
export const fetchVisitLogs = (params) => apiClient.get("/visit-logs", { params });

/** @returns {Promise<Schemas["VisitLogResponse"]>} */
export const fetchVisitLog = (visitLogId) => apiClient.get(`/visit-logs/${visitLogId}`);

/** @returns {Promise<Schemas["Page_BuddyComplaintResponse_"]>} */
export const fetchBuddyComplaints = (params) => apiClient.get("/buddy-complaints", { params });

/** @returns {Promise<Schemas["BuddyComplaintResponse"]>} */
export const fetchBuddyComplaint = (complaintId) => apiClient.get(`/buddy-complaints/${complaintId}`);
