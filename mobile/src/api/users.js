import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_UserResponse_"]>} */
export const fetchUsers = (params) => apiClient.get("/users", { params });

/** @returns {Promise<Schemas["UserResponse"]>} */
export const fetchUser = (userId) => apiClient.get(`/users/${userId}`);

export const postDeactivation = (userId) => apiClient.post(`/users/${userId}/deactivate`);

export const postReactivation = (userId) => apiClient.post(`/users/${userId}/reactivate`);
