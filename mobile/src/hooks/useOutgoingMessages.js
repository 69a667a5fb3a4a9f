import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { emitMessage, uploadPhotoMessage } from "../api/chat";
import { receiveMessage } from "../store/messageHistory";
import { getSessionUserId } from "../store/session";
import { showErrorToast } from "../store/toast";
import { getCurrentDateTime } from "../utils/dates";

import { useDraftState } from "./useDraftState";

/**
 * The user's messages that the server has not acknowledged, newest first, each with a `status` of
 * "sending" or "failed". They survive a restart. A retry reuses the id, so it cannot create a duplicate.
 */
export function useOutgoingMessages(threadId, storedMessages = []) {
  const [unsentMessages, updateUnsentMessages] = useDraftState(`unsent-messages:${threadId}`, []);
  const [sendingIds, setSendingIds] = useState([]);
  const lastEmitRef = useRef(Promise.resolve());

  const discardMessage = ({ id }) =>
    updateUnsentMessages((messages) => messages.filter((message) => message.id !== id));

  // The server handles a socket's events concurrently, so each emit waits for the one before it.
  function emitInOrder(message) {
    const emitNext = () => emitMessage(message);
    lastEmitRef.current = lastEmitRef.current.then(emitNext, emitNext);
    return lastEmitRef.current;
  }

  async function deliverMessage(message) {
    setSendingIds((ids) => [...ids, message.id]);
    try {
      await receiveMessage(await (message.file ? uploadPhotoMessage(message) : emitInOrder(message)));
      discardMessage(message);
    } catch (error) {
      showErrorToast(error);
    }
    setSendingIds((ids) => ids.filter((id) => id !== message.id));
  }

  /** `content` is `{kind: "text", body}`, `{kind: "phrase", phraseKey}` or `{kind: "photo", file}`. */
  function sendMessage(content) {
    const message = {
      ...content,
      id: randomUUID(),
      threadId,
      senderId: getSessionUserId(),
      createdAt: getCurrentDateTime(),
    };
    updateUnsentMessages((messages) => [message, ...messages]);
    deliverMessage(message);
  }

  const messages = unsentMessages
    .filter(({ id }) => !storedMessages.some((message) => message.id === id))
    .map((message) => ({ ...message, status: sendingIds.includes(message.id) ? "sending" : "failed" }));
  return { messages, sendMessage, retryMessage: deliverMessage, discardMessage };
}
