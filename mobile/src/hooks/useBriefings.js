import { fetchBriefings } from "../api/briefings";
import { buildActionMutation, buildSaveMutation } from "../api/mutations";
import { TOPICS_BY_KIND } from "../constants/briefings";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { combineQueries } from "./useCachedQuery";
import { useRecordList } from "./useRecordList";
import { useCurrentUser } from "./useSession";

const resource = "briefings";

export function defineBriefingList(workerId) {
  return { resource, fetchPage: fetchBriefings, params: { workerId }, loadsAllPages: true };
}

/** The record of a guidance or orientation task. `data` is null if the task has none. */
export function useTaskBriefing({ workerId, taskId }, queryOptions) {
  return combineQueries(
    [useRecordList(defineBriefingList(workerId), queryOptions)],
    (briefings) => briefings.find((briefing) => briefing.taskId === taskId) ?? null,
  );
}

/** Whether the signed-in user is the worker of `task` and has yet to sign its briefing. */
export function useIsSignatureDue({ id: taskId, workerId, category }) {
  const enabled = useCurrentUser().id === workerId && category in TOPICS_BY_KIND;
  const briefing = useTaskBriefing({ workerId, taskId }, { enabled }).data;
  return enabled && Boolean(briefing) && !briefing.signedOn;
}

/** Updates `briefing`, or creates one for `task` if it is null. */
export function saveBriefing({ task, briefing }, { explainerName, ...values }, formContext) {
  const { workerId, workerName, category: kind } = task;
  const mutation = buildSaveMutation(resource, briefing, values, { taskId: task.id });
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
