import { fetchVisitLog, fetchVisitLogs } from "../api/buddies";
import { buildSaveMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { formatDate } from "../utils/formatDates";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "visit-logs";

/** One worker's visits or, without `workerId`, the signed-in supporter's. */
export const defineVisitLogList = (workerId) => ({
  resource,
  fetchPage: fetchVisitLogs,
  params: { workerId },
});

export const useVisitLogs = (workerId) => useRecordList(defineVisitLogList(workerId));

export const useVisitLog = (visitLogId) =>
  useRecord({ resource, recordId: visitLogId, fetchRecord: fetchVisitLog });

/** Updates `visitLog`, or creates one if it is null. */
export function saveVisitLog(visitLog, values, formContext) {
  const mutation = buildSaveMutation(resource, visitLog, values);
  return submitMutation(
    { ...mutation, title: i18n.t("buddyOffice:visit.log"), subtitle: formatDate(values.date) },
    formContext,
  );
}
