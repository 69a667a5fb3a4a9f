import { fetchCaseloadWarnings, fetchDeadline, fetchDeadlines, fetchDeadlineSummary } from "../api/deadlines";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "deadlines";

export function useDeadlines(params) {
  const { workerId, isClosed, dueOn } = params;
  const matchesRecord = (deadline) =>
    (!workerId || deadline.workerId === workerId) &&
    (!dueOn || deadline.dueOn === dueOn) &&
    // A deadline that was closed offline stays in the open list, with its tag, until it is sent.
    (!isClosed || Boolean(deadline.closedOn));
  return useRecordList({ resource, fetchPage: fetchDeadlines, params, matchesRecord });
}

export const useDeadline = (deadlineId) =>
  useRecord({ resource, recordId: deadlineId, fetchRecord: fetchDeadline });

export const useDeadlineSummary = () =>
  useCachedQuery({ queryKey: [resource, "summary"], queryFn: fetchDeadlineSummary });

export const useCaseloadWarnings = () =>
  useCachedQuery({ queryKey: ["workers", "caseloadWarnings"], queryFn: fetchCaseloadWarnings });

export function createPlanChangeDeadline({ workers: [worker], ...values }, formContext) {
  const mutation = {
    ...buildCreateMutation(resource, { ...values, workerId: worker?.id }),
    title: i18n.t("deadlinesOffice:planChange.title"),
    subtitle: worker?.displayName,
    preview: { kind: "support_plan_change", workerName: worker?.displayName },
  };
  return submitMutation(mutation, formContext);
}

export function updateDeadline(deadline, values, formContext) {
  const mutation = {
    ...buildUpdateMutation(resource, deadline, values),
    title: i18n.t(`domain:deadlineKinds.${deadline.kind}`),
    subtitle: deadline.workerName,
  };
  return submitMutation(mutation, formContext);
}
