import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildCreateMutation } from "../src/api/mutations";
import { connection$ } from "../src/store/connection";
import { enqueueMutation, getOutboxEntries } from "../src/store/outbox";
import { discardOutboxEntry, submitMutation } from "../src/store/outboxActions";
import { flushOutbox } from "../src/store/outboxSender";
import { buildUserKey } from "../src/store/storage";

import { mockServer } from "./support/mockServer";
import { signInAs } from "./support/session";

const WORKER_CREATION = buildCreateMutation("workers", { id: "worker-1" });
const TASK_CREATION = buildCreateMutation("tasks", { id: "task-1", workerId: "worker-1" });

const listStatuses = () => getOutboxEntries().map((entry) => entry.status);

async function flushRepeatedly(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await flushOutbox();
}

async function enqueueTaskOfRejectedWorker() {
  mockServer.onPost("/workers").reply(422, { code: "email_in_use", message: "In use" });
  await enqueueMutation(WORKER_CREATION);
  await enqueueMutation(TASK_CREATION);
  await flushOutbox();
}

beforeEach(() => signInAs("staff"));

test.each([429, 502, 503, 504])(
  "an entry stays pending through any number of %i responses",
  async (status) => {
    mockServer.onPost().reply(status);
    await enqueueMutation(WORKER_CREATION);

    await flushRepeatedly(10);

    expect(listStatuses()).toEqual(["pending"]);
  },
);

test.each([
  [4, "pending"],
  [5, "failed"],
])("after %i responses of 500 an entry is %s", async (attemptCount, expectedStatus) => {
  mockServer.onPost().reply(500);
  await enqueueMutation(WORKER_CREATION);

  await flushRepeatedly(attemptCount);

  expect(listStatuses()).toEqual([expectedStatus]);
});

test("retries back off exponentially", async () => {
  jest.useFakeTimers();
  mockServer.onPost().reply(503);
  await enqueueMutation(WORKER_CREATION);

  await flushOutbox();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(mockServer.history.post).toHaveLength(4);
});

test("a child of a rejected record is not sent", async () => {
  await enqueueTaskOfRejectedWorker();

  expect(mockServer.history.post.map((request) => request.url)).toEqual(["/workers"]);
});

test("discarding a rejected creation discards its children", async () => {
  await enqueueTaskOfRejectedWorker();

  await discardOutboxEntry(getOutboxEntries()[0]);

  expect(getOutboxEntries()).toEqual([]);
});

test("a form stops waiting for a slow response after three seconds", async () => {
  jest.useFakeTimers();
  mockServer.onPost().withDelayInMs(10_000).reply(201);

  const submission = submitMutation(WORKER_CREATION);
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await submission).status).toBe("pending");
});

describe("when the phone's storage is full", () => {
  const storageError = new Error("database or disk is full");
  const cacheKey = buildUserKey("staff-1", "cache:workers");

  beforeEach(async () => {
    connection$.hasNetwork.set(false);
    await AsyncStorage.setItem(cacheKey, "{}");
  });

  test("the cache is evicted to store the entry", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(storageError);

    await submitMutation(WORKER_CREATION);

    expect([await AsyncStorage.getItem(cacheKey), listStatuses()]).toEqual([null, ["pending"]]);
  });

  test("a write that still fails is reported and not shown as pending", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

    await expect(submitMutation(WORKER_CREATION)).rejects.toThrow("storage is full");
    expect(getOutboxEntries()).toEqual([]);
  });
});
