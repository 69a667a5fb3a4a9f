import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import StateScreen from "../../components/layout/StateScreen";
import StateMessage from "../../components/ui/StateMessage";
import { useAccompanyRequests } from "../../hooks/useAccompanyRequests";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { saveVisitLog, useVisitLog } from "../../hooks/useVisitLogs";
import { getRequestTitle, isAwaitingVisitLog, listActivePairs } from "../../utils/buddies";
import { getJapanToday, toJapanDate } from "../../utils/dates";
import { formatDate } from "../../utils/formatDates";
import { getFutureDateError } from "../../utils/formRules";
import { joinDetails } from "../../utils/text";

/** What a visit can be for: an accepted request whose day has come, or a buddy without a request. */
function listVisitSubjects(pairs, requests) {
  return [
    ...requests.filter(isAwaitingVisitLog).map((request) => ({
      value: request.id,
      label: joinDetails(request.workerName, getRequestTitle(request), formatDate(request.date)),
      ids: { workerId: request.workerId, requestId: request.id },
    })),
    ...listActivePairs(pairs).map(({ workerId, workerName }) => ({
      value: workerId,
      label: workerName,
      ids: { workerId },
    })),
  ];
}

function VisitLogForm({ pairs, requests, currentVisitLog, requestId, workerId }) {
  const { t } = useTranslation();
  const visitLog = useSnapshot(currentVisitLog);
  const subjects = listVisitSubjects(pairs, requests).filter(
    ({ ids }) => !workerId || ids.workerId === workerId,
  );
  const request = requests.find(({ id }) => id === requestId);
  const form = useRecordForm({
    schemaName: "VisitLogCreate",
    defaultValues: {
      subjectId: requestId ?? (subjects.length === 1 ? subjects[0].value : null),
      date: visitLog?.date ?? (request ? toJapanDate(request.date) : getJapanToday()),
      note: visitLog?.note ?? "",
    },
    getRequiredFields: () => (visitLog ? [] : ["subjectId"]),
    validate: ({ date }) => ({ date: getFutureDateError(date) }),
    onSave({ subjectId, ...values }, formContext) {
      const subject = subjects.find(({ value }) => value === subjectId);
      return saveVisitLog(visitLog, visitLog ? values : { ...subject?.ids, ...values }, formContext);
    },
  });

  if (!visitLog && subjects.length === 0) {
    return (
      <StateScreen title={t("buddyOffice:visit.log")}>
        <StateMessage icon="heart" message={t("buddyOffice:noBuddies")} />
      </StateScreen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t("buddyOffice:visit.log")}
      eyebrow={visitLog?.workerName}
      audience={t("buddyOffice:visit.audience")}
    >
      {!visitLog && (
        <ChoiceField name="subjectId" label={t("buddyOffice:visit.subject")} options={subjects} />
      )}
      <DateField name="date" label={t("dates:date")} />
      <TextField name="note" multiline isOptional label={t("buddyOffice:visit.note")} />
    </FormScreen>
  );
}

export default function VisitLogFormScreen({ route }) {
  const { t } = useTranslation();
  const { visitLogId, requestId, workerId } = route.params ?? {};
  const query = combineQueries(
    [useBuddyPairs(), useAccompanyRequests(), useVisitLog(visitLogId)],
    (pairs, requests, currentVisitLog) => ({ pairs, requests, currentVisitLog }),
  );
  return (
    <QueryGate skeletonShape="form" query={query} title={t("buddyOffice:visit.log")}>
      {(records) => <VisitLogForm {...records} requestId={requestId} workerId={workerId} />}
    </QueryGate>
  );
}
