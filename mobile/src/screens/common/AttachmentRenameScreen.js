import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { updateAttachment, useAttachment } from "../../hooks/useAttachments";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";

function AttachmentRenameForm({ currentAttachment }) {
  const { t } = useTranslation();
  const attachment = useSnapshot(currentAttachment);
  const form = useRecordForm({
    schemaName: "AttachmentUpdate",
    defaultValues: { fileName: attachment.fileName },
    getRequiredFields: () => ["fileName"],
    onSave: (values, formContext) => updateAttachment(attachment, values, formContext),
  });
  return (
    <FormScreen form={form} title={t("files:rename")} audience={t("files:nameAudience")}>
      <TextField name="fileName" label={t("files:fileName")} autoFocus autoCorrect={false} />
    </FormScreen>
  );
}

export default function AttachmentRenameScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useAttachment(route.params.attachmentId)}
      title={t("files:rename")}
    >
      {(attachment) => <AttachmentRenameForm currentAttachment={attachment} />}
    </QueryGate>
  );
}
