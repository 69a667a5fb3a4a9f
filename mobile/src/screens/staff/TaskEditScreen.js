import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import QueryGate from "../../components/layout/QueryGate";
import TaskFields from "../../components/tasks/TaskFields";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { updateTask, useTask } from "../../hooks/useTasks";
import { buildTaskFormValues, buildTaskRequestValues, listRequiredTaskFields } from "../../utils/taskForm";

function TaskEditForm({ currentTask }) {
  const { t } = useTranslation();
  const task = useSnapshot(currentTask);
  const form = useRecordForm({
    schemaName: "TaskUpdate",
    defaultValues: buildTaskFormValues(task),
    getRequiredFields: () => listRequiredTaskFields(task),
    onSave: (values, formContext) => updateTask(task, buildTaskRequestValues(task, values), formContext),
  });
  return (
    <FormScreen form={form} title={t("tasks:edit")} eyebrow={task.workerName} audience={t("tasks:audience")}>
      <TaskFields category={task.category} workerId={task.workerId} />
    </FormScreen>
  );
}

export default function TaskEditScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate skeletonShape="form" query={useTask(route.params.taskId)} title={t("tasks:edit")}>
      {(task) => <TaskEditForm currentTask={task} />}
    </QueryGate>
  );
}
