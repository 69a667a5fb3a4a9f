import { useTranslation } from "react-i18next";

import ConsultationMatter from "../../components/consultations/ConsultationMatter";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { createConsultationReply, useConsultation } from "../../hooks/useConsultations";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import { getTopicName } from "../../utils/consultations";

function ReplyForm({ consultation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const language = useWorker(consultation.workerId).data?.language;
  const { id: consultationId, topic, statementKeys, message } = consultation;
  const form = useRecordForm({
    schemaName: "ConsultationReplyCreate",
    defaultValues: { message: "" },
    onSave: (values, formContext) =>
      createConsultationReply(user, { ...values, consultationId }, formContext),
  });
  const staffHint = language && t("helpOffice:languageHint", { language: t(`common:languages.${language}`) });

  return (
    <FormScreen
      form={form}
      title={t("help:reply")}
      eyebrow={getTopicName(topic)}
      audience={t("help:replyAudience")}
      submitLabel={t("help:send")}
    >
      <ConsultationMatter
        topic={topic}
        statementKeys={statementKeys}
        message={message}
        messageLineCount={3}
      />
      <TextField
        name="message"
        multiline
        autoFocus
        label={t("help:message")}
        hint={user.role === "staff" ? staffHint : t("help:anyLanguage")}
      />
    </FormScreen>
  );
}

export default function ConsultationReplyScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useConsultation(route.params.consultationId)}
      title={t("help:reply")}
    >
      {(consultation) => <ReplyForm consultation={consultation} />}
    </QueryGate>
  );
}
