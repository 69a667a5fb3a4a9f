import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { updateConsultation, useConsultation } from "../../hooks/useConsultations";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";

const REFERRAL_KEYS = ["labour", "immigration", "employment", "city", "police"];

function ResultForm({ currentConsultation }) {
  const { t } = useTranslation();
  const consultation = useSnapshot(currentConsultation);
  const form = useRecordForm({
    schemaName: "ConsultationUpdate",
    defaultValues: { result: consultation.result ?? "", referredTo: consultation.referredTo ?? "" },
    getRequiredFields: () => ["result"],
    onSave: (values, formContext) =>
      updateConsultation(consultation, { ...values, status: "resolved" }, formContext),
  });

  return (
    <FormScreen
      form={form}
      title={t("helpOffice:recordResult")}
      eyebrow={consultation.workerName}
      audience={t("helpOffice:audience")}
      submitLabel={t("helpOffice:saveAndClose")}
    >
      <TextField name="result" multiline label={t("help:result")} hint={t("helpOffice:resultHint")} />
      <TextField
        name="referredTo"
        isOptional
        label={t("help:referredTo")}
        suggestions={REFERRAL_KEYS.map((key) => t(`helpOffice:referrals.${key}`))}
      />
    </FormScreen>
  );
}

export default function ConsultationResultScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useConsultation(route.params.consultationId)}
      title={t("helpOffice:recordResult")}
    >
      {(consultation) => <ResultForm currentConsultation={consultation} />}
    </QueryGate>
  );
}
