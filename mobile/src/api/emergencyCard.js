import { apiClient } from "./client";

/** @returns {Promise<import("./schema").components["schemas"]["EmergencyCardResponse"]>} */
export const fetchEmergencyCard = () => apiClient.get("/emergency-card");
