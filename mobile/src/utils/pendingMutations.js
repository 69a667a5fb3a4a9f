// Pure functions over outbox entries.
import omit from "lodash/omit";

/** Whether `entry` creates its record, as opposed to calling an action on an existing one. */
export const isCreation = (entry) => entry.method === "POST" && entry.body?.id === entry.recordId;

export const dependsOnRecord = (entry, recordId) =>
  entry.recordId === recordId || entry.parentIds.includes(recordId);

function applyEntry(record, entry) {
  const syncStatus = record.syncStatus === "failed" ? "failed" : entry.status;
  // A rejected edit must not look saved, so only a rejected creation keeps its values on screen.
  if (entry.status === "failed" && !isCreation(entry)) return { ...record, syncStatus };
  return { ...record, ...omit(entry.body, "baseValues"), ...entry.preview, syncStatus };
}

/**
 * Returns `records` as they will be after `entries`, which are all of the same resource.
 * Each affected record has a `syncStatus` of "pending" or "failed". Created records come first.
 */
export function applyPendingMutations(records, entries) {
  return entries.reduce((currentRecords, entry) => {
    const isTarget = (record) => record.id === entry.recordId;
    if (entry.method === "DELETE" && entry.status === "pending") {
      return currentRecords.filter((record) => !isTarget(record));
    }
    if (isCreation(entry) && !currentRecords.some(isTarget))
      return [applyEntry({}, entry), ...currentRecords];
    return currentRecords.map((record) => (isTarget(record) ? applyEntry(record, entry) : record));
  }, records);
}

/** The pending entries, in order, that do not wait for a failed entry of their record or its parents. */
export function listSendableEntries(entries) {
  const blockedIds = new Set();
  return entries.filter((entry) => {
    const isBlocked =
      entry.status === "failed" || [entry.recordId, ...entry.parentIds].some((id) => blockedIds.has(id));
    if (isBlocked) blockedIds.add(entry.recordId);
    return !isBlocked;
  });
}

/** `discardedEntry` and the entries that cannot succeed without the records that it creates. */
export function listEntriesToDiscard(entries, discardedEntry) {
  const missingIds = [];
  return entries.filter((entry) => {
    const isDiscarded = entry.id === discardedEntry.id || missingIds.some((id) => dependsOnRecord(entry, id));
    if (isDiscarded && isCreation(entry)) missingIds.push(entry.recordId);
    return isDiscarded;
  });
}
