import { apiClient } from "./client";
import { emitWithAcknowledgement } from "./socket";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["JoinLink"]>} */
export const createJoinLink = (roomId) => apiClient.post(`/rooms/${roomId}/join`);

export const joinRoom = (payload) => emitWithAcknowledgement("room:join", payload);

export const sendHeartbeat = (payload) => emitWithAcknowledgement("room:heartbeat", payload);

export const sendSignal = (payload) => emitWithAcknowledgement("room:signal", payload);

export const leaveRoom = (participantId) => emitWithAcknowledgement("room:leave", { participantId });
