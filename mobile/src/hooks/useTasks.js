import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import { fetchSchedule, fetchTask, fetchTasks } from "../api/tasks";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { showSaveToast } from "../store/toast";
import { toJapanDate } from "../utils/dates";
import { getTaskTitle } from "../utils/tasks";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "tasks";

export function defineTaskList(workerId) {
  return { resource, fetchPage: fetchTasks, params: { workerId }, loadsAllPages: true };
}

export function defineScheduledTaskList(dateFrom, dateTo) {
  const matchesRecord = (task) =>
    toJapanDate(task.scheduledAt) >= dateFrom && toJapanDate(task.scheduledAt) <= dateTo;
  return { resource, fetchPage: fetchTasks, params: { dateFrom, dateTo }, matchesRecord };
}

export const useWorkerTasks = (workerId) => useRecordList(defineTaskList(workerId));

export const useTasksOnDate = (date) => useRecordList(defineScheduledTaskList(date, date));

export const useTask = (taskId) => useRecord({ resource, recordId: taskId, fetchRecord: fetchTask });

export function useSchedule(month) {
  return useCachedQuery({ queryKey: [resource, "schedule", month], queryFn: () => fetchSchedule(month) });
}

function createTask(worker, values, formContext) {
  const mutation = {
    ...buildCreateMutation(resource, { ...values, workerId: worker.id }),
    title: getTaskTitle(values),
    subtitle: worker.displayName,
    preview: { status: "planned", workerName: worker.displayName },
  };
  return submitMutation(mutation, formContext);
}

/** Creates one task per worker, each as its own outbox entry. Returns `{results, rejections}`. */
export async function createTasks(workers, values, { origin, failedEntryId }) {
  const results = [];
  const rejections = [];
  const requests = workers.map((worker, index) => {
    const formContext = {
      origin: { ...origin, values: { ...origin.values, workers: [worker] } },
      failedEntryId: index === 0 ? failedEntryId : undefined,
    };
    return createTask(worker, values, formContext).then(
      (result) => results.push(result),
      (error) => rejections.push({ worker, error }),
    );
  });
  await Promise.all(requests);
  return { results, rejections };
}

export function updateTask(task, values, formContext) {
  const mutation = buildUpdateMutation(resource, task, values);
  return submitMutation({ ...mutation, title: getTaskTitle(task), subtitle: task.workerName }, formContext);
}

export async function changeTaskStatus(task, status, otherValues) {
  showSaveToast(await updateTask(task, { status, ...otherValues }), i18n.t(`tasks:statusToasts.${status}`));
}

export async function completeTask(task) {
  if (task.transportDirection !== "departure") return changeTaskStatus(task, "done");
  const securityGateConfirmed = await requestConfirmation({
    title: i18n.t("tasks:securityGate.title"),
    message: i18n.t("tasks:securityGate.message"),
    confirmLabel: i18n.t("tasks:securityGate.confirm"),
  });
  if (securityGateConfirmed) await changeTaskStatus(task, "done", { securityGateConfirmed });
}

export async function cancelTask(task) {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("tasks:cancel.title"),
    message: i18n.t("tasks:cancel.message"),
    confirmLabel: i18n.t("tasks:cancel.action"),
    isDestructive: true,
  });
  if (isConfirmed) await changeTaskStatus(task, "cancelled");
}
