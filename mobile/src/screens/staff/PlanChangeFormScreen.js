import { useTranslation } from "react-i18next";

import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import Notice from "../../components/ui/Notice";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { createPlanChangeDeadline } from "../../hooks/useDeadlines";
import { useRecordForm } from "../../hooks/useRecordForm";
import { getJapanToday } from "../../utils/dates";

export default function PlanChangeFormScreen() {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "DeadlineCreate",
    defaultValues: { workers: [], triggerDate: getJapanToday(), note: "" },
    onSave: createPlanChangeDeadline,
  });
  return (
    <FormScreen
      form={form}
      title={t("deadlinesOffice:planChange.title")}
      audience={t("common:audience.staff")}
    >
      <Notice message={t("deadlinesOffice:instructions.support_plan_change")} />
      <WorkerPickerField
        name="workers"
        isSingle
        label={t("workersOffice:worker")}
        hint={t("deadlinesOffice:planChange.workerHint")}
      />
      <DateField name="triggerDate" label={t("deadlinesOffice:triggers.support_plan_change")} />
      <TextField name="note" multiline isOptional label={t("deadlinesOffice:fields.note")} />
    </FormScreen>
  );
}
