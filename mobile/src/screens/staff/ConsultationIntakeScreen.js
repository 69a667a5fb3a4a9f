import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateTimeField from "../../components/form/DateTimeField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { CONSULTATION_TOPIC_STYLES } from "../../constants/community";
import { createConsultation } from "../../hooks/useConsultations";
import { useRecordForm } from "../../hooks/useRecordForm";
import { getTopicName } from "../../utils/consultations";
import { getCurrentDateTime } from "../../utils/dates";

/** Staff log a consultation that came by phone or in person. */
export default function ConsultationIntakeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "ConsultationCreate",
    defaultValues: {
      workers: [],
      channel: "in_person",
      receivedAt: getCurrentDateTime(),
      topic: null,
      message: "",
    },
    getRequiredFields: () => ["message"],
    validate: ({ workers }) => ({ workers: workers.length === 0 && t("helpOffice:workerRequired") }),
    onSave: ({ workers, ...values }, formContext) =>
      createConsultation(workers[0], { ...values, statementKeys: [] }, formContext),
    onSaved: ({ recordId }) => navigation.replace("Consultation", { consultationId: recordId }),
  });
  const topic = useWatch({ control: form.control, name: "topic" });

  return (
    <FormScreen form={form} title={t("helpOffice:log")} audience={t("helpOffice:audience")}>
      <WorkerPickerField name="workers" isSingle label={t("workersOffice:worker")} />
      <ChoiceField
        name="channel"
        label={t("helpOffice:channel")}
        options={["in_person", "phone"].map((value) => ({ value, label: t(`help:channels.${value}`) }))}
      />
      <DateTimeField name="receivedAt" label={t("helpOffice:receivedAt")} />
      <ChoiceField
        name="topic"
        label={t("helpOffice:topic")}
        hint={topic === "buddy" && t("help:complaintAudience")}
        options={Object.keys(CONSULTATION_TOPIC_STYLES).map((value) => ({
          value,
          label: getTopicName(value),
        }))}
      />
      <TextField name="message" multiline label={t("helpOffice:matter")} />
    </FormScreen>
  );
}
