import { fetchJobChangeCase, fetchJobChangeCases } from "../api/jobChangeCases";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { getCurrentDateTime } from "../utils/dates";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "job-change-cases";

export function defineJobChangeCaseList(workerId) {
  return { resource, fetchPage: fetchJobChangeCases, params: { workerId }, loadsAllPages: true };
}

/** Newest first. */
export const useJobChangeCases = (workerId) => useRecordList(defineJobChangeCaseList(workerId));

export const useJobChangeCase = (recordId) =>
  useRecord({ resource, recordId, fetchRecord: fetchJobChangeCase });

const describeCase = (workerName) => ({
  title: i18n.t("duties:staffNames.job_change"),
  subtitle: workerName,
});

export function createJobChangeCase(worker, values, formContext) {
  const mutation = buildCreateMutation(resource, { ...values, workerId: worker.id });
  const preview = {
    workerName: worker.displayName,
    status: "open",
    candidates: [],
    completedProcedures: [],
    referenceLetterHtml: "",
    createdAt: getCurrentDateTime(),
  };
  return submitMutation({ ...mutation, ...describeCase(worker.displayName), preview }, formContext);
}

export function updateJobChangeCase(jobChange, values, formContext) {
  const mutation = buildUpdateMutation(resource, jobChange, values);
  return submitMutation({ ...mutation, ...describeCase(jobChange.workerName) }, formContext);
}
