import { useTranslation } from "react-i18next";

import PhotoListField from "../../components/consultations/PhotoListField";
import ReaderField from "../../components/consultations/ReaderField";
import StatementField from "../../components/consultations/StatementField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import { createConsultation } from "../../hooks/useConsultations";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { getTopicName } from "../../utils/consultations";

export default function HelpFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { topic, statementKey, message = "" } = route.params;
  const form = useRecordForm({
    schemaName: "ConsultationCreate",
    defaultValues: {
      statementKeys: statementKey ? [statementKey] : [],
      message,
      photos: [],
      soleReaderId: null,
    },
    validate: (values) => ({
      message: values.statementKeys.length === 0 && !values.message && t("domain:errors.consultation_empty"),
    }),
    onSave: (values, formContext) => createConsultation(user, { ...values, topic }, formContext),
    onSaved: ({ recordId }) => navigation.replace("Consultation", { consultationId: recordId }),
  });

  return (
    <FormScreen
      form={form}
      title={getTopicName(topic)}
      eyebrow={t("help:title")}
      audience={topic === "buddy" && t("help:complaintAudience")}
      submitLabel={t("help:send")}
    >
      <StatementField topic={topic} />
      <TextField name="message" multiline isOptional label={t("help:message")} hint={t("help:anyLanguage")} />
      {!route.params.failedEntryId && <PhotoListField name="photos" />}
      <ReaderField workerId={user.id} />
    </FormScreen>
  );
}
