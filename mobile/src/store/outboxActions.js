// The outbox operations that forms and the list of unsent changes call.
import omit from "lodash/omit";

import { ApiError } from "../utils/errors";
import { isCreation, listEntriesToDiscard } from "../utils/pendingMutations";

import { isOnline$ } from "./connection";
import {
  enqueueMutation,
  findOutboxEntry,
  getOutboxEntries,
  removeOutboxEntries,
  saveOutboxEntry,
} from "./outbox";
import { flushOutbox } from "./outboxSender";

const RESPONSE_TIMEOUT_MS = 3000;

function waitForFlush() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, RESPONSE_TIMEOUT_MS);
    flushOutbox().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** A corrected creation keeps its record id, which later entries refer to. */
function inheritRecordId(mutation, replacedEntry) {
  if (!replacedEntry || !isCreation(replacedEntry) || !isCreation(mutation)) return mutation;
  const { recordId } = replacedEntry;
  return { ...mutation, recordId, body: { ...mutation.body, id: recordId } };
}

/**
 * Stores `mutation` and, while online, waits briefly for the response. A rejection within that time
 * is thrown, for the form to show; an edit conflict stays in the outbox, for the user to resolve.
 *
 * @param {import("../api/mutations").Mutation} mutation
 * @param {{origin?: object, failedEntryId?: string}} [formContext] From useRecordForm.
 * @returns {Promise<{recordId: string, status: "saved" | "pending" | "failed"}>}
 */
export async function submitMutation(mutation, { origin, failedEntryId } = {}) {
  const failedEntry = findOutboxEntry(failedEntryId);
  const replacedEntry = failedEntry?.path === mutation.path ? failedEntry : undefined;
  const { id, recordId } = await enqueueMutation(
    { ...inheritRecordId(mutation, replacedEntry), origin },
    replacedEntry?.sequenceNumber,
  );
  if (isOnline$.peek()) await waitForFlush();

  const entry = findOutboxEntry(id);
  if (entry?.status === "failed" && entry.error.code !== "edit_conflict") {
    await (replacedEntry ? saveOutboxEntry(replacedEntry) : removeOutboxEntries([entry]));
    flushOutbox();
    throw new ApiError({ status: 400, ...entry.error });
  }
  return { recordId, status: entry?.status ?? "saved" };
}

export async function retryOutboxEntry(entry) {
  await saveOutboxEntry({ ...omit(entry, "error"), status: "pending" });
  await flushOutbox();
}

export async function discardOutboxEntry(entry) {
  await removeOutboxEntries(listEntriesToDiscard(getOutboxEntries(), entry));
  await flushOutbox();
}

/** Resolves an edit conflict by overwriting the server's values. */
export function keepLocalValues(entry) {
  const baseValues = { ...entry.body.baseValues, ...entry.error.currentValues };
  return retryOutboxEntry({ ...entry, body: { ...entry.body, baseValues } });
}

/** Resolves an edit conflict by sending only the fields that did not conflict. */
export function keepServerValues(entry) {
  return retryOutboxEntry({ ...entry, body: omit(entry.body, Object.keys(entry.error.currentValues)) });
}
