import { useState } from "react";
import { useTranslation } from "react-i18next";

import FilePickerField from "../../components/attachments/FilePickerField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import { DUTY_ICONS } from "../../constants/duties";
import { enqueueUpload } from "../../hooks/useAttachments";
import { createDutyOverride } from "../../hooks/useDuties";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useWorker } from "../../hooks/useWorkers";

function DutyOverrideForm({ worker, category, kind }) {
  const { t } = useTranslation();
  const isCompletion = kind === "completed_earlier";
  const [scans, setScans] = useState([]);
  const form = useRecordForm({
    schemaName: "DutyOverrideCreate",
    defaultValues: { completedOn: null, reason: "" },
    getRequiredFields: () => [isCompletion ? "completedOn" : "reason"],
    async onSave(values, formContext) {
      const result = await createDutyOverride(worker, { ...values, category, kind }, formContext);
      const upload = { parentType: "duty_override", parentId: result.recordId, subtitle: worker.displayName };
      for (const file of scans) await enqueueUpload({ ...upload, file });
      return result;
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(`duties:override.kinds.${kind}`)}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
    >
      <RowGroup>
        <ListRow icon={DUTY_ICONS[category]} tone={category} title={t(`duties:staffNames.${category}`)} />
      </RowGroup>
      {isCompletion && <DateField name="completedOn" label={t("duties:override.completedOn")} />}
      <TextField
        name="reason"
        multiline
        isOptional={isCompletion}
        label={t(isCompletion ? "tasks:fields.notes" : "common:reason")}
      />
      {isCompletion && (
        <FilePickerField
          label={t("filesOffice:scans.title")}
          hint={t("filesOffice:scans.hint")}
          files={scans}
          onChange={setScans}
        />
      )}
    </FormScreen>
  );
}

export default function DutyOverrideFormScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, category, kind } = route.params;
  return (
    <QueryGate skeletonShape="form" query={useWorker(workerId)} title={t(`duties:override.kinds.${kind}`)}>
      {(worker) => <DutyOverrideForm worker={worker} category={category} kind={kind} />}
    </QueryGate>
  );
}
