import { observable } from "@legendapp/state";
import { io } from "socket.io-client";

import { getAdapters } from "../adapters/registry";
import { connection$ } from "../store/connection";
import { session$ } from "../store/session";
import { ApiError, createNetworkError } from "../utils/errors";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 5000;
const HANDSHAKE_WAIT_TIMEOUT_MS = 1500;

export const isSocketConnected$ = observable(false);

// Subscriptions outlive a socket, so a screen can subscribe before the socket opens.
const subscriptions = new Set();
let currentSocket = null;
let firstHandshake = Promise.resolve();

/** Resolves once the socket's first connection attempt has ended, or after HANDSHAKE_WAIT_TIMEOUT_MS. */
export const waitForFirstHandshake = () => firstHandshake;

/** `event` is a server event or "connect". Returns the unsubscribe function. */
export function subscribeToSocketEvent(event, listener) {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

function dispatchEvent(event, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.event === event) subscription.listener(payload);
  }
}

/** Opens a new socket, so that no emit buffered for an earlier user is sent. Returns the close function. */
export function openSocket() {
  const socket = io(getAdapters().environment.apiUrl, {
    transports: ["websocket"],
    forceNew: true,
    auth: (callback) => callback({ token: session$.token.peek() }),
  });
  let reconnectTimer;
  let endHandshakeWait;
  firstHandshake = new Promise((resolve) => (endHandshakeWait = resolve));
  const handshakeTimer = setTimeout(endHandshakeWait, HANDSHAKE_WAIT_TIMEOUT_MS);

  socket.onAny(dispatchEvent);
  socket.on("connect", () => {
    isSocketConnected$.set(true);
    dispatchEvent("connect");
    endHandshakeWait();
  });
  // socket.io-client reconnects by itself, except after a rejected handshake or a server disconnect.
  socket.on("disconnect", (reason) => {
    isSocketConnected$.set(false);
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", (error) => {
    endHandshakeWait();
    if (error.message === "unauthorized") session$.isTokenRejected.set(true);
    else if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  });
  currentSocket = socket;

  return () => {
    clearTimeout(reconnectTimer);
    clearTimeout(handshakeTimer);
    endHandshakeWait();
    socket.disconnect();
  };
}

/** Resolves to the acknowledgement's data, or rejects with an ApiError. */
export async function emitWithAcknowledgement(event, payload) {
  // A socket notices a lost network only at its next heartbeat.
  if (!currentSocket?.connected || !connection$.hasNetwork.peek()) throw createNetworkError();
  const response = await currentSocket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(createNetworkError()));
  if (response.error) throw new ApiError({ status: 400, ...response.error });
  return response.data;
}
