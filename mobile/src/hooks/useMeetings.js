import sortBy from "lodash/sortBy";

import { fetchMeeting, fetchMeetings } from "../api/meetings";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { toTimestamp } from "../utils/dates";
import { hasComplianceProblem } from "../utils/interviews";
import { toInterviewBody } from "../utils/meetingForm";

import { combineQueries } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";
import { useWorkerReports } from "./useViolationReports";

const resource = "meetings";

export function defineMeetingList(workerId) {
  return { resource, fetchPage: fetchMeetings, params: { workerId }, loadsAllPages: true };
}

function attachReport(meeting, reports) {
  return { ...meeting, report: reports.find((report) => report.meetingId === meeting.id) };
}

/** The worker's meetings, latest first, each with its `report` if it has one. */
export function useWorkerMeetings(workerId) {
  return combineQueries(
    [useRecordList(defineMeetingList(workerId)), useWorkerReports(workerId)],
    (meetings, reports) =>
      sortBy(meetings, (meeting) => -toTimestamp(meeting.heldAt)).map((meeting) =>
        attachReport(meeting, reports),
      ),
  );
}

export const useMeeting = (meetingId) =>
  useRecord({ resource, recordId: meetingId, fetchRecord: fetchMeeting });

export function useMeetingWithReport({ workerId, meetingId }) {
  return combineQueries([useMeeting(meetingId), useWorkerReports(workerId)], attachReport);
}

/** Adds the reference to `sharedInterview`, and previews the `issuesFound` that the server will derive. */
function submitMeeting({ body, ...mutation }, { workerName, sharedInterview }, formContext) {
  const interviews = [body.workerInterview, body.supervisorInterview, sharedInterview];
  const hasIssues = interviews.some((interview) => hasComplianceProblem(interview?.answers));
  return submitMutation(
    {
      ...mutation,
      body: { ...body, supervisorInterviewId: sharedInterview?.id },
      title: i18n.t("meetings:record"),
      subtitle: workerName,
      preview: {
        workerName,
        ...(hasIssues && { issuesFound: true }),
        ...(sharedInterview && { supervisorInterview: { ...sharedInterview, isShared: true } }),
      },
    },
    formContext,
  );
}

export function createMeeting(worker, { sharedInterview, ...values }, formContext) {
  const mutation = buildCreateMutation(resource, { ...values, workerId: worker.id });
  return submitMeeting(mutation, { workerName: worker.displayName, sharedInterview }, formContext);
}

export function correctMeeting(meeting, { correctionReason, sharedInterview, ...values }, formContext) {
  const baseRecord = {
    ...meeting,
    workerInterview: toInterviewBody(meeting.workerInterview),
    supervisorInterview: toInterviewBody(meeting.supervisorInterview),
  };
  const mutation = buildUpdateMutation(resource, baseRecord, values);
  // Every correction sends its reason, also one that repeats the previous reason.
  const body = { ...mutation.body, ...(correctionReason && { correctionReason }) };
  return submitMeeting(
    { ...mutation, body },
    { workerName: meeting.workerName, sharedInterview },
    formContext,
  );
}
