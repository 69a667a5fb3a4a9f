import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_ConsultationResponse_"]>} */
export const fetchConsultations = (params) => apiClient.get("/consultations", { params });

/** @returns {Promise<Schemas["ConsultationResponse"]>} */
export const fetchConsultation = (consultationId) => apiClient.get(`/consultations/${consultationId}`);

/** @returns {Promise<Schemas["ConsultationCountsResponse"]>} */
export const fetchConsultationCounts = () => apiClient.get("/consultations/counts");

/** @returns {Promise<Schemas["Page_ReaderResponse_"]>} */
export const fetchConsultationReaders = (params) => apiClient.get("/consultations/readers", { params });

/** @returns {Promise<Schemas["Page_ConsultationReplyResponse_"]>} */
export const fetchConsultationReplies = (params) => apiClient.get("/consultation-replies", { params });
