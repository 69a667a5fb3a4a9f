import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_UserResponse_"]>} */
export const fetchUsers = (params) => apiClient.get("/users", { params });
