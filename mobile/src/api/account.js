import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["UserResponse"]>} */
export const fetchAccount = () => apiClient.get("/me");

export const deleteAccount = () => apiClient.delete("/me");

export const requestEmailChange = (email) => apiClient.post("/me/email-code", { email });

/** @type {(body: Schemas["EmailChange"]) => Promise<Schemas["UserResponse"]>} */
export const putEmail = (body) => apiClient.put("/me/email", body);

/** @returns {Promise<Schemas["Page_SessionResponse_"]>} */
export const fetchSessions = (params) => apiClient.get("/me/sessions", { params });

export const deleteSession = (sessionId) => apiClient.delete(`/me/sessions/${sessionId}`);
