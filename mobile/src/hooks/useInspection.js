import { fetchAuditEvents, fetchReadinessSummary, fetchUnreadyWorkers } from "../api/inspection";

import { useCachedQuery } from "./useCachedQuery";
import { useRecordList } from "./useRecordList";

// Almost every write changes these results, so a screen refetches them whenever it gains focus.
const ALWAYS_STALE = { staleTime: 0 };

export function useUnreadyWorkers(workerId) {
  return useRecordList(
    { resource: "readiness", fetchPage: fetchUnreadyWorkers, params: { workerId } },
    ALWAYS_STALE,
  );
}

export function useReadinessSummary() {
  return useCachedQuery({
    queryKey: ["readiness", "summary"],
    queryFn: fetchReadinessSummary,
    ...ALWAYS_STALE,
  });
}

export function useAuditEvents(workerId) {
  return useRecordList(
    { resource: "audit-events", fetchPage: fetchAuditEvents, params: { workerId } },
    ALWAYS_STALE,
  );
}
