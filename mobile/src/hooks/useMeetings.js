import sortBy from "lodash/sortBy";

import { fetchMeeting, fetchMeetings } from "../api/meetings";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { toTimestamp } from "../utils/dates";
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

export function createMeeting(worker, values, formContext) {
  const mutation = {
    ...buildCreateMutation(resource, { ...values, workerId: worker.id }),
    title: i18n.t("meetings:record"),
    subtitle: worker.displayName,
    preview: { workerName: worker.displayName },
  };
  return submitMutation(mutation, formContext);
}

export function correctMeeting(meeting, { correctionReason, ...values }, formContext) {
  const mutation = buildUpdateMutation(resource, meeting, values);
  // Every correction sends its reason, also one that repeats the previous reason.
  const body = { ...mutation.body, correctionReason };
  return submitMutation(
    { ...mutation, body, title: i18n.t("meetings:record"), subtitle: meeting.workerName },
    formContext,
  );
}
