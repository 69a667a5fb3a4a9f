import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import Notice from "../../components/ui/Notice";
import { useRecordForm } from "../../hooks/useRecordForm";
import { reviewSupporter, useSupporter } from "../../hooks/useSupporters";

function SupporterDecisionForm({ supporter, decision }) {
  const { t } = useTranslation();
  const isApproval = decision === "approve";
  const actionLabel = t(`supportersOffice:decisions.${decision}.action`);
  const form = useRecordForm({
    schemaName: "SupporterReview",
    defaultValues: { note: "" },
    onSave: (values, formContext) => reviewSupporter(supporter, decision, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={actionLabel}
      eyebrow={supporter.displayName}
      audience={t("supportersOffice:noteAudience")}
      submitLabel={actionLabel}
      submitVariant={isApproval ? "success" : "danger"}
    >
      <Notice
        tone={isApproval ? "info" : "warning"}
        message={t(`supportersOffice:decisions.${decision}.consequence`)}
      />
      <TextField
        name="note"
        multiline
        label={t(isApproval ? "supportersOffice:identityCheck" : "common:reason")}
        hint={isApproval && t("supportersOffice:identityCheckHint")}
      />
    </FormScreen>
  );
}

/** Route params: `supporterId`, and the `decision`: "approve", "reject" or "revoke". */
export default function SupporterDecisionScreen({ route }) {
  const { t } = useTranslation();
  const { supporterId, decision } = route.params;
  return (
    <QueryGate
      skeletonShape="form"
      query={useSupporter(supporterId)}
      title={t(`supportersOffice:decisions.${decision}.action`)}
    >
      {(supporter) => <SupporterDecisionForm supporter={supporter} decision={decision} />}
    </QueryGate>
  );
}
