import { useEffect } from "react";

import { prefetchIfOutdated } from "../store/prefetch";
import { addDaysToDate, getJapanToday } from "../utils/dates";
import { reportError } from "../utils/errors";

import { defineAccompanyRequestList } from "./useAccompanyRequests";
import { defineAnnouncementList } from "./useAnnouncements";
import { defineAttachmentList } from "./useAttachments";
import { defineBriefingList } from "./useBriefings";
import { definePairList } from "./useBuddyPairs";
import { useIsOnline } from "./useConnection";
import { defineConsultationList, defineReaderList, defineReplyList } from "./useConsultations";
import { defineDutyOverrideList } from "./useDuties";
import { prefetchEmergencyCard } from "./useEmergencyCard";
import { defineUpcomingEventList } from "./useEvents";
import { defineHotlineList } from "./useHotlines";
import { prefetchHousing } from "./useHousing";
import { defineJobChangeCaseList } from "./useJobChangeCases";
import { defineLessonList } from "./useLessons";
import { defineMeetingList } from "./useMeetings";
import { prefetchRecordList } from "./useRecordList";
import { defineReusableInterviewList } from "./useReusableInterviews";
import { defineSelfCheckList } from "./useSelfChecks";
import { defineStudyResourceList } from "./useStudyResources";
import { defineScheduledTaskList, defineTaskList } from "./useTasks";
import { defineThreadList } from "./useThreads";
import { defineStaffList } from "./useUsers";
import { defineReportList } from "./useViolationReports";
import { defineVisitLogList } from "./useVisitLogs";
import { defineWorkerList, prefetchWorker } from "./useWorkers";

// The delay gives the first screen's requests priority.
const PREFETCH_DELAY_MS = 2000;
const PREFETCH_WINDOW_DAYS = 14;
// A case takes 12 requests, and staff may have 100 upcoming cases.
const STAFF_CASE_MAX_AGE_MS = 60 * 60 * 1000;

const CASE_LIST_DEFINERS = [
  defineTaskList,
  defineDutyOverrideList,
  defineMeetingList,
  defineReportList,
  defineSelfCheckList,
  defineBriefingList,
  defineJobChangeCaseList,
  definePairList,
  (workerId) => defineAttachmentList("document", workerId),
];

const prefetchLists = (definitions) => Promise.all(definitions.map(prefetchRecordList));

function prefetchCase(workerId) {
  const definitions = CASE_LIST_DEFINERS.map((defineList) => defineList(workerId));
  return Promise.all([prefetchWorker(workerId), prefetchHousing(workerId), prefetchLists(definitions)]);
}

async function prefetchWorkerRecords(workerId) {
  const [consultations] = await Promise.all([
    prefetchRecordList(defineConsultationList(workerId)),
    prefetchCase(workerId),
    prefetchEmergencyCard(),
    prefetchLists([
      defineHotlineList(),
      defineThreadList(),
      defineAnnouncementList(),
      defineReaderList(workerId),
      defineAccompanyRequestList(workerId),
      defineVisitLogList(workerId),
      defineUpcomingEventList(),
      defineLessonList("upcoming"),
      defineStudyResourceList(),
    ]),
  ]);
  const unresolvedConsultations = consultations.filter(({ status }) => status !== "resolved");
  await prefetchLists(unresolvedConsultations.map(({ id }) => defineReplyList(id)));
}

function prefetchSupporterRecords() {
  return prefetchLists([
    defineThreadList(),
    definePairList(),
    defineAccompanyRequestList(),
    defineVisitLogList(),
    defineTaskList(),
    defineUpcomingEventList(),
    defineLessonList("upcoming"),
  ]);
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
    await prefetchIfOutdated(`case-${workerId}`, STAFF_CASE_MAX_AGE_MS, () =>
      Promise.all([prefetchCase(workerId), prefetchRecordList(defineReusableInterviewList(workerId))]),
    );
  }
}

/** Caches the records that the user is likely to need without a connection. */
export function useOfflinePrefetch({ id, role }) {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      if (role === "worker") prefetchWorkerRecords(id).catch(reportError);
      if (role === "supporter") prefetchSupporterRecords().catch(reportError);
      if (role === "staff") prefetchUpcomingCases(controller.signal).catch(reportError);
    }, PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [id, role, isOnline]);
}
