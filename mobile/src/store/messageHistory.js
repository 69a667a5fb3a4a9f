// The cached messages of a thread: `{messages, hasOlder, version}`, newest first and without gaps.
import { observable } from "@legendapp/state";
import unionBy from "lodash/unionBy";

import { fetchMessages } from "../api/chat";

import { queryClient } from "./queryClient";
import { storeQueryData } from "./recordCache";

const RETAINED_MESSAGE_COUNT = 50;

/** The thread that is on screen, whose messages need no notification. */
export const visibleThreadId$ = observable(null);

export const buildHistoryKey = (threadId) => ["messages", "history", threadId];

const getHistory = (threadId) => queryClient.getQueryData(buildHistoryKey(threadId));

const getLastSequenceNumber = (history) => history.messages[0]?.sequenceNumber ?? 0;

function mergeMessages(history, newMessages) {
  const messages = unionBy(newMessages, history.messages, "id");
  return {
    ...history,
    messages: messages.sort((first, second) => second.sequenceNumber - first.sequenceNumber),
  };
}

/** Fetches what follows the cached messages. A cache that is outdated or over a page behind is replaced. */
export async function fetchHistory(threadId) {
  const history = getHistory(threadId);
  if (history) {
    const page = await fetchMessages(threadId, { after: getLastSequenceNumber(history) });
    if (!page.nextCursor && page.historyVersion === history.version) {
      return mergeMessages(getHistory(threadId) ?? history, page.items);
    }
  }
  const page = await fetchMessages(threadId);
  return { messages: page.items, hasOlder: Boolean(page.nextCursor), version: page.historyVersion };
}

export async function loadOlderMessages(threadId) {
  const before = getHistory(threadId).messages.at(-1).sequenceNumber;
  const page = await fetchMessages(threadId, { before });
  const history = getHistory(threadId);
  // The page no longer adjoins a cache that was replaced or trimmed during the request.
  if (history?.messages.at(-1)?.sequenceNumber !== before) return;
  queryClient.setQueryData(buildHistoryKey(threadId), {
    ...mergeMessages(history, page.items),
    hasOlder: Boolean(page.nextCursor),
  });
}

/** Appends a message from the socket, or fetches it together with the ones that were missed before it. */
export async function receiveMessage(message) {
  const queryKey = buildHistoryKey(message.threadId);
  const history = getHistory(message.threadId);
  const isAdjacent = history && message.sequenceNumber <= getLastSequenceNumber(history) + 1;
  if (isAdjacent && !queryClient.isFetching({ queryKey })) {
    storeQueryData(queryKey, mergeMessages(history, [message]));
  } else {
    // The response of a request in flight may predate the message.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
}

/** Bounds the cache of a thread that has left the screen. */
export function trimHistory(threadId) {
  const history = getHistory(threadId);
  if (history?.messages.length > RETAINED_MESSAGE_COUNT) {
    const messages = history.messages.slice(0, RETAINED_MESSAGE_COUNT);
    storeQueryData(buildHistoryKey(threadId), { ...history, messages, hasOlder: true });
  }
}
