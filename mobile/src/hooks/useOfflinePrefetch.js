import { useEffect } from "react";

import { addDaysToDate, getJapanToday } from "../utils/dates";
import { reportError } from "../utils/errors";
import { useIsOnline } from "./useConnection";
import { defineDutyOverrideList } from "./useDuties";
import { defineMeetingList } from "./useMeetings";
import { prefetchRecordList } from "./useRecordList";
import { defineScheduledTaskList, defineTaskList } from "./useTasks";
import { defineStaffList } from "./useUsers";
import { defineReportList } from "./useViolationReports";
import { defineWorkerList, prefetchWorker } from "./useWorkers";

// The delay gives the first screen's requests priority.
const PREFETCH_DELAY_MS = 2000;
const PREFETCH_WINDOW_DAYS = 14;

const CASE_LIST_DEFINERS = [defineTaskList, defineDutyOverrideList, defineMeetingList, defineReportList];

function prefetchCase(workerId) {
  const listRequests = CASE_LIST_DEFINERS.map((defineList) => prefetchRecordList(defineList(workerId)));
  return Promise.all([prefetchWorker(workerId), ...listRequests]);
}

async function prefetchUpcomingCases(signal) {
  const today = getJapanToday();
  const lastDate = addDaysToDate(today, PREFETCH_WINDOW_DAYS);
  const [tasks, dueWorkers] = await Promise.all([
    prefetchRecordList(defineScheduledTaskList(today, lastDate)),
    prefetchRecordList(defineWorkerList({ dueTo: lastDate })),
    prefetchRecordList(defineStaffList()),
  ]);
  for (const workerId of new Set([
    ...tasks.map((task) => task.workerId),
    ...dueWorkers.map(({ id }) => id),
  ])) {
    if (signal.aborted) return;
    await prefetchCase(workerId);
  }
}

/** Caches the records that the user is likely to need without a connection. */
export function useOfflinePrefetch({ id, role }) {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      if (role === "worker") prefetchCase(id).catch(reportError);
      if (role === "staff") prefetchUpcomingCases(controller.signal).catch(reportError);
    }, PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [id, role, isOnline]);
}
