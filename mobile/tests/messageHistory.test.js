import range from "lodash/range";

import {
  buildHistoryKey,
  fetchHistory,
  loadOlderMessages,
  receiveMessage,
  trimHistory,
} from "../src/store/messageHistory";
import { queryClient } from "../src/store/queryClient";

import { mockServer } from "./support/mockServer";
import { signInAs } from "./support/session";

const THREAD_ID = "thread-1";
const MESSAGES_PATH = `/threads/${THREAD_ID}/messages`;

const buildMessage = (sequenceNumber) => ({
  id: `message-${sequenceNumber}`,
  threadId: THREAD_ID,
  sequenceNumber,
});

const buildMessagePage = (sequenceNumbers, fields) => ({
  items: sequenceNumbers.map(buildMessage),
  nextCursor: null,
  historyVersion: 0,
  ...fields,
});

const listSequenceNumbers = (history) => history.messages.map((message) => message.sequenceNumber);

const getCachedHistory = () => queryClient.getQueryData(buildHistoryKey(THREAD_ID));

function cacheMessages(sequenceNumbers) {
  queryClient.setQueryData(buildHistoryKey(THREAD_ID), {
    messages: sequenceNumbers.map(buildMessage),
    hasOlder: false,
    version: 0,
  });
}

beforeEach(() => signInAs("worker"));

test("the next message is appended without a request", async () => {
  cacheMessages([4]);

  await receiveMessage(buildMessage(5));

  expect(listSequenceNumbers(getCachedHistory())).toEqual([5, 4]);
  expect(mockServer.history.get).toEqual([]);
});

test("a message that arrives twice is cached once", async () => {
  cacheMessages([5, 4]);

  await receiveMessage(buildMessage(5));

  expect(listSequenceNumbers(getCachedHistory())).toEqual([5, 4]);
});

test("receiving message 6 after message 4 makes the catch-up fetch message 5", async () => {
  cacheMessages([4]);
  mockServer.onGet(MESSAGES_PATH, { params: { after: 4 } }).reply(200, buildMessagePage([5, 6]));

  await receiveMessage(buildMessage(6));

  expect(listSequenceNumbers(await fetchHistory(THREAD_ID))).toEqual([6, 5, 4]);
});

test.each([
  ["is over a page behind", { nextCursor: "cursor" }],
  ["has an outdated version", { historyVersion: 1 }],
])("a cache that %s is replaced by the newest page", async (_name, fields) => {
  cacheMessages([4]);
  mockServer.onGet(MESSAGES_PATH).replyOnce(200, buildMessagePage([5], fields));
  mockServer.onGet(MESSAGES_PATH).replyOnce(200, buildMessagePage([99, 98]));

  expect(listSequenceNumbers(await fetchHistory(THREAD_ID))).toEqual([99, 98]);
});

test("older messages are added before the oldest cached one", async () => {
  cacheMessages([4, 3]);
  mockServer.onGet(MESSAGES_PATH, { params: { before: 3 } }).reply(200, buildMessagePage([2, 1]));

  await loadOlderMessages(THREAD_ID);

  expect(listSequenceNumbers(getCachedHistory())).toEqual([4, 3, 2, 1]);
});

test("trimming keeps the newest 50 messages and offers the rest again", () => {
  cacheMessages(range(80, 0));

  trimHistory(THREAD_ID);

  expect(listSequenceNumbers(getCachedHistory())).toEqual(range(80, 30));
  expect(getCachedHistory().hasOlder).toBe(true);
});
