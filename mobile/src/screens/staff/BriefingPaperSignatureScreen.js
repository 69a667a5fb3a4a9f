import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import SignatureGate from "../../components/briefings/SignatureGate";
import CheckboxField from "../../components/form/CheckboxField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import Notice from "../../components/ui/Notice";
import { useAttachments } from "../../hooks/useAttachments";
import { signBriefing } from "../../hooks/useBriefings";
import { useRecordForm } from "../../hooks/useRecordForm";
import { UserFacingError } from "../../utils/errors";

function PaperSignatureForm({ briefing }) {
  const { t } = useTranslation();
  const attachments = useAttachments("briefing", briefing.id).data ?? [];
  const form = useRecordForm({
    schemaName: "SignatureCreate",
    defaultValues: { signedOn: briefing.sittings.at(-1).date, noDepositDeclared: false },
    onSave(values, formContext) {
      if (attachments.length === 0) throw new UserFacingError(t("briefingsOffice:paper.sheetRequired"));
      // The upload queue does not keep its order with other writes, and a signed record accepts no upload.
      if (attachments.some(({ syncStatus }) => syncStatus))
        throw new UserFacingError(t("briefingsOffice:paper.uploadPending"));
      return signBriefing(briefing, { ...values, signatureMethod: "paper" }, formContext);
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("briefingsOffice:paper.title")}
      eyebrow={briefing.workerName}
      audience={t("common:audience.workerAndStaff")}
      submitLabel={t("briefingsOffice:paper.submit")}
    >
      <Notice message={t("briefingsOffice:paper.instructions")} />
      <AttachmentSection
        canEdit
        parentType="briefing"
        parentId={briefing.id}
        title={t("briefingsOffice:paper.sheet")}
      />
      <DateField name="signedOn" label={t("briefingsOffice:paper.signedOn")} />
      {briefing.kind === "guidance" && (
        <CheckboxField name="noDepositDeclared" label={t("briefingsOffice:paper.declared")} />
      )}
    </FormScreen>
  );
}

/** Route params: `workerId` and `taskId`. */
export default function BriefingPaperSignatureScreen() {
  const { t } = useTranslation();
  return (
    <SignatureGate title={t("briefingsOffice:paper.title")}>
      {(briefing) => <PaperSignatureForm briefing={briefing} />}
    </SignatureGate>
  );
}
