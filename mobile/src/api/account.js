import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["UserResponse"]>} */
export const fetchAccount = () => apiClient.get("/me");
