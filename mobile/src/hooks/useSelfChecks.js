import { buildSaveMutation } from "../api/mutations";
import { fetchSelfChecks } from "../api/selfChecks";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useRecordList } from "./useRecordList";

const resource = "self-checks";

export function defineSelfCheckList(workerId) {
  return { resource, fetchPage: fetchSelfChecks, params: { workerId }, loadsAllPages: true };
}

/** The visible self-checks sent before the meeting `meetingId`, or without it, before the next meeting. */
export function useSelfChecks(workerId, meetingId = null) {
  const query = useRecordList(defineSelfCheckList(workerId));
  return { ...query, data: query.data?.filter((selfCheck) => (selfCheck.meetingId ?? null) === meetingId) };
}

/** Updates `selfCheck`, or creates one if it is undefined. */
export function saveSelfCheck({ workerId, selfCheck }, values, formContext) {
  const mutation = buildSaveMutation(resource, selfCheck, values);
  return submitMutation(
    { ...mutation, title: i18n.t("interviews:selfCheck.title"), preview: { workerId } },
    formContext,
  );
}
