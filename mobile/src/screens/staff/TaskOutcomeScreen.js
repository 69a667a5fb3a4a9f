import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { updateTask, useTask } from "../../hooks/useTasks";
import { getTaskTitle } from "../../utils/tasks";

function TaskOutcomeForm({ currentTask }) {
  const { t } = useTranslation();
  const task = useSnapshot(currentTask);
  const form = useRecordForm({
    schemaName: "TaskUpdate",
    defaultValues: { outcome: task.outcome ?? null },
    onSave: (values, formContext) => updateTask(task, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("tasks:recordOutcome")}
      eyebrow={getTaskTitle(task)}
      audience={t("tasks:audience")}
    >
      <TextField name="outcome" multiline label={t("tasks:fields.outcome")} hint={t("tasks:outcomeHint")} />
    </FormScreen>
  );
}

export default function TaskOutcomeScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate skeletonShape="form" query={useTask(route.params.taskId)} title={t("tasks:recordOutcome")}>
      {(task) => <TaskOutcomeForm currentTask={task} />}
    </QueryGate>
  );
}
