import { buildSaveMutation } from "../api/mutations";
import { fetchViolationReport, fetchViolationReports } from "../api/violationReports";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "violation-reports";

export function defineReportList(workerId) {
  return { resource, fetchPage: fetchViolationReports, params: { workerId }, loadsAllPages: true };
}

export const useWorkerReports = (workerId) => useRecordList(defineReportList(workerId));

export const useViolationReport = (reportId) =>
  useRecord({ resource, recordId: reportId, fetchRecord: fetchViolationReport });

/** Updates `report`, or creates one for `meeting` if `report` is null. */
export function saveViolationReport({ meeting, report }, values, formContext) {
  const mutation = buildSaveMutation(resource, report, values, { meetingId: meeting.id });
  const description = { title: i18n.t("meetings:report.title"), subtitle: meeting.workerName };
  return submitMutation(
    { ...mutation, ...description, preview: { workerId: meeting.workerId } },
    formContext,
  );
}
