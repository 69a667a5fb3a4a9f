import { prefetchQuery } from "../store/prefetch";
import { findListedRecord } from "../store/recordCache";
import { isAccessLost } from "../utils/errors";
import { applyPendingMutations } from "../utils/pendingMutations";

import { useCachedQuery } from "./useCachedQuery";
import { useIsAwaitingCreation, useResourceEntries } from "./useOutbox";

function buildQueryOptions({ resource, recordId, fetchRecord }) {
  return { queryKey: [resource, "detail", recordId], queryFn: () => fetchRecord(recordId) };
}

/** Fetches one record into the offline cache. Takes the argument of useRecord. */
export const prefetchRecord = (definition) => prefetchQuery(buildQueryOptions(definition));

/**
 * One record with the outbox's unsent changes applied. A cached list supplies it at once, also offline.
 * Without a `recordId`, `data` is null, which suits a form that either creates or edits.
 */
export function useRecord({ resource, recordId, fetchRecord }) {
  const entries = useResourceEntries(resource).filter((entry) => entry.recordId === recordId);
  const isUnsent = useIsAwaitingCreation([recordId]);
  const query = useCachedQuery({
    ...buildQueryOptions({ resource, recordId, fetchRecord }),
    enabled: Boolean(recordId) && !isUnsent,
  });
  if (!recordId) return { ...query, data: null };
  if (isAccessLost(query.error) && !isUnsent) return query;

  const listed = findListedRecord(resource, recordId);
  const record = listed && listed.updatedAt > query.dataUpdatedAt ? listed.record : query.data;
  const [data] = applyPendingMutations(record ? [record] : [], entries);
  return { ...query, data, error: isUnsent ? null : query.error };
}
