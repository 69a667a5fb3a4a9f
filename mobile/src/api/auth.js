import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const requestEmailCode = (email) => apiClient.post("/auth/email-code", { email });

/** @type {(body: Schemas["EmailSignInRequest"]) => Promise<Schemas["SignInResponse"]>} */
export const verifyEmailCode = (body) => apiClient.post("/auth/verify", body);

/** @type {(body: Schemas["InviteSignInRequest"]) => Promise<Schemas["SignInResponse"]>} */
export const redeemInviteCode = (body) => apiClient.post("/auth/invite", body);

/** @returns {Promise<Schemas["SignInResponse"]>} */
export const refreshToken = () => apiClient.post("/auth/refresh");

export const revokeToken = () => apiClient.post("/auth/logout");
