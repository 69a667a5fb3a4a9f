import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import MeetingCard from "../../components/meetings/MeetingCard";
import Notice from "../../components/ui/Notice";
import { correctMeeting, useMeeting } from "../../hooks/useMeetings";
import { useRecordForm } from "../../hooks/useRecordForm";

function MeetingVoidForm({ meeting }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "MeetingUpdate",
    defaultValues: { correctionReason: "" },
    getRequiredFields: () => ["correctionReason"],
    onSave: (values, formContext) => correctMeeting(meeting, { ...values, status: "voided" }, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("meetings:void.title")}
      eyebrow={meeting.workerName}
      audience={t("common:audience.staff")}
      submitLabel={t("meetings:void.confirm")}
      submitVariant="danger"
    >
      <MeetingCard meeting={meeting} />
      <Notice tone="warning" message={t("meetings:void.message")} />
      <TextField name="correctionReason" multiline label={t("common:reason")} />
    </FormScreen>
  );
}

export default function MeetingVoidScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useMeeting(route.params.meetingId)}
      title={t("meetings:void.title")}
    >
      {(meeting) => <MeetingVoidForm meeting={meeting} />}
    </QueryGate>
  );
}
