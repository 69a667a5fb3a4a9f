import { fetchBriefings } from "../api/briefings";
import { buildActionMutation, buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { combineQueries } from "./useCachedQuery";
import { useRecordList } from "./useRecordList";

const resource = "briefings";

export function defineBriefingList(workerId) {
  return { resource, fetchPage: fetchBriefings, params: { workerId }, loadsAllPages: true };
}

/** The record of a guidance or orientation task. `data` is null if the task has none. */
export function useTaskBriefing({ workerId, taskId }) {
  return combineQueries(
    [useRecordList(defineBriefingList(workerId))],
    (briefings) => briefings.find((briefing) => briefing.taskId === taskId) ?? null,
  );
}

/** Updates `briefing`, or creates one for `task` if it is null. */
export function saveBriefing({ task, briefing }, { explainerName, ...values }, formContext) {
  const { workerId, workerName, category: kind } = task;
  const mutation = briefing
    ? buildUpdateMutation(resource, briefing, values)
    : buildCreateMutation(resource, { ...values, taskId: task.id });
  const preview = { workerId, workerName, kind, explainerName };
  return submitMutation(
    { ...mutation, title: i18n.t(`briefings:titles.${kind}`), subtitle: workerName, preview },
    formContext,
  );
}

export function signBriefing(briefing, signature, formContext) {
  const body = { ...signature, topics: briefing.topics, sittings: briefing.sittings };
  const mutation = buildActionMutation(resource, briefing, "signature", body);
  return submitMutation(
    { ...mutation, title: i18n.t("briefings:signature"), subtitle: briefing.workerName },
    formContext,
  );
}
