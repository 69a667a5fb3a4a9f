// Sends outbox entries one at a time, in order.
import { sendMutation } from "../api/mutations";
import { ApiError, reportError } from "../utils/errors";
import { listSendableEntries } from "../utils/pendingMutations";
import { getOutboxEntries, removeOutboxEntries, saveOutboxEntry } from "./outbox";
import { queryClient } from "./queryClient";
import { cacheMutationResponse } from "./recordCache";
import { getSessionUserId } from "./session";

// A 401 is retryable because the entry waits for the same user's next sign-in.
const RETRYABLE_STATUSES = [undefined, 401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

let activeFlush = null;
let retryTimer;
let retryCount = 0;
let serverErrorCount = 0;

export const isRetryableError = (error) =>
  error instanceof ApiError && RETRYABLE_STATUSES.includes(error.status);

export const getRetryDelayMs = (attemptCount) =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);

function getNextEntry() {
  return listSendableEntries(getOutboxEntries()).find((entry) => entry.userId === getSessionUserId());
}

/** Marks `entry` failed, or rethrows `error` if the entry should be sent again. */
async function handleSendFailure(entry, error) {
  const isServerError = !isRetryableError(error) && error.status >= 500;
  serverErrorCount = isServerError ? serverErrorCount + 1 : 0;
  if (isRetryableError(error) || (isServerError && serverErrorCount < MAX_SERVER_ERROR_COUNT)) throw error;
  const { code, message, fieldErrors, currentValues } = error;
  await saveOutboxEntry({ ...entry, status: "failed", error: { code, message, fieldErrors, currentValues } });
}

async function handleSendSuccess(entry, response) {
  await queryClient.cancelQueries({ queryKey: [entry.resource] });
  if (entry.userId === getSessionUserId()) cacheMutationResponse(entry, response);
  await removeOutboxEntries([entry]);
}

async function sendEntries() {
  let settledCount = 0;
  try {
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      await sendMutation(entry).then(
        (response) => handleSendSuccess(entry, response),
        (error) => handleSendFailure(entry, error),
      );
      settledCount += 1;
      resetOutboxRetries();
    }
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error);
    retryTimer = setTimeout(flushOutbox, getRetryDelayMs(retryCount++));
  }
  activeFlush = null;
  // A write can change derived values anywhere. Only the focused screen refetches at once.
  if (settledCount > 0) queryClient.invalidateQueries();
}

export function resetOutboxRetries() {
  clearTimeout(retryTimer);
  retryCount = 0;
  serverErrorCount = 0;
}

/** Resolves when no entry is sendable or a retry has been scheduled. Never rejects. */
export async function flushOutbox() {
  clearTimeout(retryTimer);
  if (!activeFlush && getNextEntry()) activeFlush = sendEntries();
  await activeFlush;
}
