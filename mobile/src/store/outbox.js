// The stored queue of unsent writes. Every change reaches AsyncStorage before it reaches a screen.
import { observablePrimitive } from "@legendapp/state";
import { randomUUID } from "expo-crypto";
import sortBy from "lodash/sortBy";

import { getSessionUserId } from "./session";
import { buildUserKey, listKeys, readJson, removeKeys, writeJson } from "./storage";

/**
 * @typedef {import("../api/mutations").Mutation & {
 *   id: string,
 *   userId: string,
 *   sequenceNumber: number,
 *   status: "pending" | "failed",
 *   error?: {code: string, message: string, fieldErrors?: object, currentValues?: object},
 *   origin?: {routeName: string, params: object, values: object},
 * }} OutboxEntry `id` is the Idempotency-Key. `origin` reopens the form that made the entry.
 */

// The list is immutable, so one revision number tells subscribers of every change.
const revision$ = observablePrimitive(0);
let outboxEntries = [];
let lastSequenceNumber = 0;

const buildEntryKey = (entry) => buildUserKey(entry.userId, `outbox:${entry.sequenceNumber}`);

/** @returns {OutboxEntry[]} In sending order. */
export const getOutboxEntries = () => outboxEntries;

export const findOutboxEntry = (entryId) => outboxEntries.find((entry) => entry.id === entryId);

export const subscribeToOutbox = (listener) => revision$.onChange(listener);

function setEntries(entries) {
  outboxEntries = sortBy(entries, "sequenceNumber");
  revision$.set((revision) => revision + 1);
}

export async function loadOutbox(userId) {
  const keys = await listKeys(buildUserKey(userId, "outbox:"));
  setEntries(await Promise.all(keys.map(readJson)));
  lastSequenceNumber = outboxEntries.at(-1)?.sequenceNumber ?? 0;
}

/** Empties the outbox in memory only. */
export const unloadOutbox = () => setEntries([]);

/** Stores `entry` in place of any entry with the same sequence number. */
export async function saveOutboxEntry(entry) {
  await writeJson(buildEntryKey(entry), entry);
  if (entry.userId !== getSessionUserId()) return;
  setEntries([...outboxEntries.filter((other) => other.sequenceNumber !== entry.sequenceNumber), entry]);
}

export async function removeOutboxEntries(entries) {
  await removeKeys(entries.map(buildEntryKey));
  setEntries(outboxEntries.filter((other) => !entries.some((entry) => entry.id === other.id)));
}

/** Appends `mutation`, or puts it at the position of an existing `sequenceNumber`. */
export async function enqueueMutation(mutation, sequenceNumber = ++lastSequenceNumber) {
  const entry = {
    ...mutation,
    id: randomUUID(),
    userId: getSessionUserId(),
    sequenceNumber,
    status: "pending",
  };
  await saveOutboxEntry(entry);
  return entry;
}
