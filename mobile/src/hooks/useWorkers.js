import { keepPreviousData } from "@tanstack/react-query";
import isEmpty from "lodash/isEmpty";
import pickBy from "lodash/pickBy";

import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import { fetchEmployers, fetchWorker, fetchWorkerCounts, fetchWorkers } from "../api/workers";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useCachedQuery } from "./useCachedQuery";
import { prefetchRecord, useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

export { createWorkerInvite } from "../api/workers";

const resource = "workers";

export function defineWorkerList(filters) {
  const params = pickBy(filters, (value, name) => value && !(name === "filter" && value === "all"));
  // Only the server evaluates filters, so a worker without a `caseNumber` appears in the full list alone.
  const matchesRecord = (worker) => isEmpty(params) || Boolean(worker.syncStatus && worker.caseNumber);
  return { resource, fetchPage: fetchWorkers, params, matchesRecord };
}

export function useWorkers(filters) {
  return useRecordList(
    defineWorkerList(filters),
    filters.search ? { placeholderData: keepPreviousData } : {},
  );
}

export const useWorker = (workerId) => useRecord({ resource, recordId: workerId, fetchRecord: fetchWorker });

export const prefetchWorker = (workerId) =>
  prefetchRecord({ resource, recordId: workerId, fetchRecord: fetchWorker });

export const useWorkerCounts = () =>
  useCachedQuery({ queryKey: [resource, "counts"], queryFn: fetchWorkerCounts });

export const useEmployers = () =>
  useCachedQuery({ queryKey: [resource, "employers"], queryFn: fetchEmployers });

export function createWorker(values, formContext) {
  const mutation = buildCreateMutation(resource, values);
  return submitMutation(
    { ...mutation, title: i18n.t("workersOffice:form.addTitle"), subtitle: values.displayName },
    formContext,
  );
}

export function updateWorker(worker, values, formContext) {
  const mutation = buildUpdateMutation(resource, worker, values);
  return submitMutation(
    { ...mutation, title: i18n.t("workersOffice:form.editTitle"), subtitle: worker.displayName },
    formContext,
  );
}
