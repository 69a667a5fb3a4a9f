import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_InviteResponse_"]>} */
export const fetchInvites = (params) => apiClient.get("/invites", { params });

/** @type {(body: Schemas["InviteCreate"]) => Promise<Schemas["InviteCodeResponse"]>} */
export const postInvite = (body) => apiClient.post("/invites", body);

/** @returns {Promise<Schemas["InviteCodeResponse"]>} */
export const postUserInvite = (userId) => apiClient.post(`/users/${userId}/invite`);

export const deleteInvite = (inviteId) => apiClient.delete(`/invites/${inviteId}`);
