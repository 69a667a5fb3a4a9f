import { fetchDutyOverrides } from "../api/dutyOverrides";
import { buildCreateMutation, buildDeleteMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { buildChecklist } from "../utils/checklist";

import { combineQueries } from "./useCachedQuery";
import { useJobChangeCases } from "./useJobChangeCases";
import { useRecordList } from "./useRecordList";
import { useWorkerTasks } from "./useTasks";
import { useWorker } from "./useWorkers";

const resource = "duty-overrides";

export function defineDutyOverrideList(workerId) {
  return { resource, fetchPage: fetchDutyOverrides, params: { workerId } };
}

export function useChecklist(workerId) {
  const overridesQuery = useRecordList(defineDutyOverrideList(workerId));
  // The checklist does not wait for the cases, which affect one badge only.
  const jobChangeCases = useJobChangeCases(workerId).data;
  return combineQueries([useWorker(workerId), useWorkerTasks(workerId), overridesQuery], (...records) =>
    buildChecklist(...records, jobChangeCases),
  );
}

function describeOverride(worker, { category }) {
  return { title: i18n.t(`duties:staffNames.${category}`), subtitle: worker.displayName };
}

export function createDutyOverride(worker, values, formContext) {
  const mutation = buildCreateMutation(resource, { ...values, workerId: worker.id });
  return submitMutation({ ...mutation, ...describeOverride(worker, values) }, formContext);
}

export function deleteDutyOverride(worker, override) {
  return submitMutation({
    ...buildDeleteMutation(resource, override),
    ...describeOverride(worker, override),
  });
}
