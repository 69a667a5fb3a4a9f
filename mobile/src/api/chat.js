import { apiClient } from "./client";
import { postFile } from "./files";
import { emitWithAcknowledgement } from "./socket";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_ThreadResponse_"]>} */
export const fetchThreads = (params) => apiClient.get("/threads", { params });

/** @returns {Promise<Schemas["ThreadResponse"]>} */
export const fetchThread = (threadId) => apiClient.get(`/threads/${threadId}`);

/** @returns {Promise<Schemas["ThreadResponse"]>} */
export const openThread = (body) => apiClient.post("/threads", body);

/** @returns {Promise<Schemas["ChatUnreadCounts"]>} */
export const fetchChatUnreadCounts = () => apiClient.get("/threads/unread-counts");

/** @returns {Promise<Schemas["Page_ContactResponse_"]>} */
export const fetchContacts = (params) => apiClient.get("/threads/contacts", { params });

/** @returns {Promise<Schemas["MessagePage"]>} */
export const fetchMessages = (threadId, params) => apiClient.get(`/threads/${threadId}/messages`, { params });

/** @returns {Promise<Schemas["ThreadResponse"]>} */
export const joinThread = (threadId) => emitWithAcknowledgement("join", threadId);

/** @returns {Promise<Schemas["MessageResponse"]>} */
export const emitMessage = ({ id, threadId, body, phraseKey }) =>
  emitWithAcknowledgement("message:send", { id, threadId, body, phraseKey });

/** @returns {Promise<Schemas["MessageResponse"]>} */
export const uploadPhotoMessage = ({ id, threadId, file }) =>
  postFile(`/threads/${threadId}/photos`, file, { params: { id } });

export const emitReadMark = (threadId, sequenceNumber) =>
  emitWithAcknowledgement("message:read", { threadId, sequenceNumber });
