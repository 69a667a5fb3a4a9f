import { useNavigation } from "@react-navigation/native";
import pick from "lodash/pick";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CheckboxField from "../../components/form/CheckboxField";
import ChoiceField from "../../components/form/ChoiceField";
import DateTimeField from "../../components/form/DateTimeField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { combineQueries } from "../../hooks/useCachedQuery";
import { correctMeeting, createMeeting, useMeeting } from "../../hooks/useMeetings";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useWorker } from "../../hooks/useWorkers";
import { getCurrentDateTime } from "../../utils/dates";

const ATTENDEE_ROLES = ["worker", "supervisor"];

function MeetingForm({ worker, currentMeeting, taskId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meeting = useSnapshot(currentMeeting);
  const newValues = {
    heldAt: getCurrentDateTime(),
    attendees: ATTENDEE_ROLES,
    summary: "",
    issuesFound: false,
    reportNeeded: false,
  };
  const form = useRecordForm({
    schemaName: "MeetingUpdate",
    defaultValues: meeting ? { ...pick(meeting, Object.keys(newValues)), correctionReason: "" } : newValues,
    getRequiredFields: () => ["correctionReason"],
    onSave(inputValues, formContext) {
      const values = { ...inputValues, reportNeeded: inputValues.issuesFound && inputValues.reportNeeded };
      return meeting
        ? correctMeeting(meeting, values, formContext)
        : createMeeting(worker, { ...values, taskId }, formContext);
    },
    onSaved({ recordId }, { issuesFound }) {
      if (issuesFound && !meeting?.issuesFound)
        navigation.replace("ViolationReport", { meetingId: recordId });
      else navigation.goBack();
    },
  });
  const issuesFound = useWatch({ control: form.control, name: "issuesFound" });

  return (
    <FormScreen
      form={form}
      title={t(meeting ? "meetings:correct" : "meetings:recordAction")}
      eyebrow={worker.displayName}
      audience={t("meetings:audience")}
    >
      <DateTimeField name="heldAt" label={t("meetings:fields.heldAt")} />
      <ChoiceField
        name="attendees"
        isMultiple
        label={t("meetings:fields.attendees")}
        options={ATTENDEE_ROLES.map((value) => ({ value, label: t(`meetings:attendees.${value}`) }))}
      />
      <TextField name="summary" multiline isOptional label={t("meetings:fields.summary")} />
      <CheckboxField
        name="issuesFound"
        label={t("meetings:fields.issuesFound")}
        description={t("meetings:issuesHint")}
      />
      {issuesFound && (
        <CheckboxField
          name="reportNeeded"
          label={t("meetings:fields.reportNeeded")}
          description={t("meetings:reportNeededHint")}
        />
      )}
      {meeting && <TextField name="correctionReason" label={t("meetings:fields.correctionReason")} />}
    </FormScreen>
  );
}

/** Route params: `workerId`; `meetingId` to correct a meeting; `taskId` to complete a booking. */
export default function MeetingFormScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, meetingId, taskId } = route.params;
  const query = combineQueries([useWorker(workerId), useMeeting(meetingId)], (worker, meeting) => ({
    worker,
    meeting,
  }));
  return (
    <QueryGate query={query} title={t("meetings:recordAction")}>
      {({ worker, meeting }) => <MeetingForm worker={worker} currentMeeting={meeting} taskId={taskId} />}
    </QueryGate>
  );
}
