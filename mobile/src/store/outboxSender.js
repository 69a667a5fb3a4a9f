// Sends outbox entries one at a time, in order. Uploads have their own queue, so a video delays no edit.
import { sendMutation } from "../api/mutations";
import { ApiError, reportError } from "../utils/errors";
import { isCreation, listSendableEntries } from "../utils/pendingMutations";

import { findOutboxEntry, getOutboxEntries, removeOutboxEntries, saveOutboxEntry } from "./outbox";
import { queryClient } from "./queryClient";
import { cacheMutationResponse } from "./recordCache";
import { getSessionUserId } from "./session";
import { isUpload, sendUpload } from "./uploads";

// A 401 is retryable because the entry waits for the same user's next sign-in.
const RETRYABLE_STATUSES = [undefined, 401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const isRetryableError = (error) => error instanceof ApiError && RETRYABLE_STATUSES.includes(error.status);

const getRetryDelayMs = (attemptCount) =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);

const listOwnSendableEntries = () =>
  listSendableEntries(getOutboxEntries()).filter((entry) => entry.userId === getSessionUserId());

const hasUnsentParent = (entry) =>
  getOutboxEntries().some((other) => isCreation(other) && entry.parentIds.includes(other.recordId));

function createQueue(isNextEntry, sendEntry) {
  const getNextEntry = () => listOwnSendableEntries().find(isNextEntry);
  return { getNextEntry, sendEntry, activeFlush: null, retryTimer: null, retryCount: 0, serverErrorCount: 0 };
}

const recordQueue = createQueue((entry) => !isUpload(entry), sendMutation);
const uploadQueue = createQueue((entry) => isUpload(entry) && !hasUnsentParent(entry), sendUpload);

/** Marks `entry` failed, or rethrows `error` if the entry should be sent again. */
async function handleSendFailure(queue, entry, error) {
  // The entry was discarded, or its session ended, while the request was in flight.
  if (!findOutboxEntry(entry.id)) return;
  const isServerError = !isRetryableError(error) && error.status >= 500;
  queue.serverErrorCount = isServerError ? queue.serverErrorCount + 1 : 0;
  if (isRetryableError(error) || (isServerError && queue.serverErrorCount < MAX_SERVER_ERROR_COUNT)) {
    throw error;
  }
  const { code, message, fieldErrors, currentValues } = error;
  await saveOutboxEntry({ ...entry, status: "failed", error: { code, message, fieldErrors, currentValues } });
}

async function handleSendSuccess(entry, response) {
  await queryClient.cancelQueries({ queryKey: [entry.resource] });
  if (entry.userId === getSessionUserId()) cacheMutationResponse(entry, response);
  await removeOutboxEntries([entry]);
}

async function sendEntries(queue) {
  let settledCount = 0;
  try {
    for (let entry = queue.getNextEntry(); entry; entry = queue.getNextEntry()) {
      await queue.sendEntry(entry).then(
        (response) => handleSendSuccess(entry, response),
        (error) => handleSendFailure(queue, entry, error),
      );
      settledCount += 1;
      resetRetries(queue);
    }
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error);
    queue.retryTimer = setTimeout(flushOutbox, getRetryDelayMs(queue.retryCount++));
  }
  queue.activeFlush = null;
  // A write can change derived values anywhere. Only the focused screen refetches at once.
  if (settledCount > 0) queryClient.invalidateQueries();
}

function resetRetries(queue) {
  clearTimeout(queue.retryTimer);
  queue.retryCount = 0;
  queue.serverErrorCount = 0;
}

export const resetOutboxRetries = () => [recordQueue, uploadQueue].forEach(resetRetries);

function flushQueue(queue) {
  clearTimeout(queue.retryTimer);
  if (!queue.activeFlush && queue.getNextEntry()) queue.activeFlush = sendEntries(queue);
  return queue.activeFlush;
}

/** Resolves when only uploads are sendable or a retry has been scheduled. Never rejects. */
export async function flushOutbox() {
  await flushQueue(recordQueue);
  flushQueue(uploadQueue);
}
