import {
  fetchConsultation,
  fetchConsultationCounts,
  fetchConsultationReaders,
  fetchConsultationReplies,
  fetchConsultations,
} from "../api/consultations";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { showErrorToast } from "../store/toast";
import { getTopicName } from "../utils/consultations";
import { getCurrentDateTime } from "../utils/dates";

import { enqueueUpload } from "./useAttachments";
import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "consultations";
const replyResource = "consultation-replies";

export function defineConsultationList(workerId) {
  return { resource, fetchPage: fetchConsultations, params: { workerId }, loadsAllPages: true };
}

export function defineReaderList(workerId) {
  return { resource: "consultation-readers", fetchPage: fetchConsultationReaders, params: { workerId } };
}

export function defineReplyList(consultationId) {
  return {
    resource: replyResource,
    fetchPage: fetchConsultationReplies,
    params: { consultationId },
    loadsAllPages: true,
  };
}

export const useWorkerConsultations = (workerId) => useRecordList(defineConsultationList(workerId));

export function useConsultationsByStatus(status) {
  const matchesRecord = (consultation) => consultation.status === status;
  return useRecordList({ resource, fetchPage: fetchConsultations, params: { status }, matchesRecord });
}

export const useConsultation = (consultationId) =>
  useRecord({ resource, recordId: consultationId, fetchRecord: fetchConsultation });

export const useConsultationCounts = () =>
  useCachedQuery({ queryKey: [resource, "counts"], queryFn: fetchConsultationCounts });

/** Always refetched, because a form shows these names as the consultation's only readers. */
export const useConsultationReaders = (workerId) =>
  useRecordList(defineReaderList(workerId), { staleTime: 0 });

export const useConsultationReplies = (consultationId) => useRecordList(defineReplyList(consultationId));

export async function createConsultation(worker, { photos = [], ...values }, formContext) {
  const title = i18n.t("help:request");
  const mutation = {
    ...buildCreateMutation(resource, { ...values, workerId: worker.id }),
    title,
    subtitle: getTopicName(values.topic),
    preview: {
      status: "open",
      workerName: worker.displayName,
      receivedAt: values.receivedAt ?? getCurrentDateTime(),
    },
  };
  const result = await submitMutation(mutation, formContext);
  // The photos of a corrected entry are already in the outbox.
  if (formContext.failedEntryId) return result;
  for (const file of photos) {
    // The consultation is already stored, so a failure here must not make the form submit it again.
    await enqueueUpload({
      parentType: "consultation",
      parentId: result.recordId,
      file,
      subtitle: title,
    }).catch(showErrorToast);
  }
  return result;
}

export function updateConsultation(consultation, values, formContext) {
  const mutation = buildUpdateMutation(resource, consultation, values);
  return submitMutation(
    { ...mutation, title: i18n.t("help:request"), subtitle: consultation.workerName },
    formContext,
  );
}

export function createConsultationReply(author, values, formContext) {
  const mutation = {
    ...buildCreateMutation(replyResource, values),
    title: i18n.t("help:reply"),
    subtitle: i18n.t("help:request"),
    preview: { authorId: author.id, authorName: author.displayName, createdAt: getCurrentDateTime() },
  };
  return submitMutation(mutation, formContext);
}
