import { useSyncExternalStore } from "react";

import { getOutboxEntries, subscribeToOutbox } from "../store/outbox";
import { dependsOnRecord, isCreation } from "../utils/pendingMutations";

export {
  discardOutboxEntry,
  keepLocalValues,
  keepServerValues,
  retryOutboxEntry,
} from "../store/outboxActions";
export { flushOutbox } from "../store/outboxSender";

export const useOutboxEntries = () => useSyncExternalStore(subscribeToOutbox, getOutboxEntries);

export const useResourceEntries = (resource) =>
  useOutboxEntries().filter((entry) => entry.resource === resource);

const useHasEntry = (predicate) =>
  useSyncExternalStore(subscribeToOutbox, () => getOutboxEntries().some(predicate));

/** Whether any of `recordIds` exists only in the outbox. */
export const useIsAwaitingCreation = (recordIds) =>
  useHasEntry((entry) => isCreation(entry) && recordIds.includes(entry.recordId));

function affectsDueDate({ resource, body = {} }) {
  return (
    resource === "meetings" ||
    (resource === "workers" && ("arrivalDate" in body || "importedLastMeetingDate" in body))
  );
}

/** Whether an unsent change will make the server recompute the worker's meeting due date. */
export function useIsDueDatePending(workerId) {
  return useHasEntry(
    (entry) => entry.status === "pending" && dependsOnRecord(entry, workerId) && affectsDueDate(entry),
  );
}
