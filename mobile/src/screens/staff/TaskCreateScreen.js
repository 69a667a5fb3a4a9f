import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import QueryGate from "../../components/layout/QueryGate";
import TaskFields from "../../components/tasks/TaskFields";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { createTasks } from "../../hooks/useTasks";
import { useWorker } from "../../hooks/useWorkers";
import { buildJapanDateTime } from "../../utils/dates";
import { getErrorMessage, UserFacingError } from "../../utils/errors";
import {
  buildTaskFormValues,
  buildTaskRequestValues,
  getDefaultTaskDate,
  listRequiredTaskFields,
} from "../../utils/taskForm";

function TaskCreateForm({ worker, template, date }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const scheduledAt = buildJapanDateTime(date ?? getDefaultTaskDate(template.category, worker), "10:00");
  const form = useRecordForm({
    schemaName: "TaskCreate",
    defaultValues: {
      workers: worker ? [{ id: worker.id, displayName: worker.displayName }] : [],
      ...buildTaskFormValues({ ...template, scheduledAt, assigneeId: user.id }),
    },
    getRequiredFields: () => listRequiredTaskFields(template),
    validate: ({ workers }) => ({ workers: workers.length === 0 && t("tasks:workerRequired") }),
    async onSave({ workers, ...values }, formContext) {
      const { results, rejections } = await createTasks(
        workers,
        { ...template, ...buildTaskRequestValues(template, values) },
        formContext,
      );
      if (rejections.length === 0) return results.at(-1);
      if (workers.length === 1) throw rejections[0].error;
      // Only the rejected workers stay selected, so that saving again duplicates no task.
      form.setValue(
        "workers",
        rejections.map((rejection) => rejection.worker),
      );
      const names = rejections.map((rejection) => rejection.worker.displayName).join(", ");
      throw new UserFacingError(
        t("tasks:partlySaved", {
          savedCount: results.length,
          names,
          reason: getErrorMessage(rejections[0].error),
        }),
      );
    },
  });

  return (
    <FormScreen
      form={form}
      title={t("tasks:new")}
      eyebrow={t(`duties:staffNames.${template.category}`)}
      audience={t("tasks:audience")}
    >
      <WorkerPickerField name="workers" label={t("tasks:fields.workers")} hint={t("tasks:workersHint")} />
      <TaskFields category={template.category} />
    </FormScreen>
  );
}

export default function TaskCreateScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, category, templateKey, title, date } = route.params;
  return (
    <QueryGate skeletonShape="form" query={useWorker(workerId)} title={t("tasks:new")}>
      {(worker) => <TaskCreateForm worker={worker} template={{ category, templateKey, title }} date={date} />}
    </QueryGate>
  );
}
