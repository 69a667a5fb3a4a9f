import { useSelector } from "@legendapp/state/react";
import omit from "lodash/omit";

import { getAdapters } from "../adapters/registry";
import { fetchAttachment, fetchAttachments } from "../api/attachments";
import { buildCreateMutation, buildDeleteMutation, buildUpdateMutation } from "../api/mutations";
import { enqueueMutation, getOutboxEntries } from "../store/outbox";
import { discardOutboxEntry, submitMutation } from "../store/outboxActions";
import { flushOutbox } from "../store/outboxSender";
import { getSessionUserId } from "../store/session";
import { activeUpload$, isUpload } from "../store/uploads";
import { getCurrentDateTime } from "../utils/dates";
import { getFileKind } from "../utils/files";
import { applyPendingMutations } from "../utils/pendingMutations";

import { useResourceEntries } from "./useOutbox";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "attachments";

export function defineAttachmentList(parentType, parentId) {
  return {
    resource,
    fetchPage: fetchAttachments,
    params: { parentType, parentId },
    matchesRecord: (record) => record.parentType === parentType && record.parentId === parentId,
  };
}

export const useAttachments = (parentType, parentId) =>
  useRecordList(defineAttachmentList(parentType, parentId));

export function useQueuedAttachments(parentType, parentId) {
  const { matchesRecord } = defineAttachmentList(parentType, parentId);
  return applyPendingMutations([], useResourceEntries(resource)).filter(matchesRecord);
}

export const useAttachment = (recordId) => useRecord({ resource, recordId, fetchRecord: fetchAttachment });

/** From 0 to 100 while the attachment is being sent, and null otherwise. */
export function useUploadPercent(attachmentId) {
  return useSelector(() =>
    activeUpload$.recordId.get() === attachmentId ? Math.round(activeUpload$.progress.get() * 100) : null,
  );
}

export const findQueuedUpload = (attachmentId) =>
  getOutboxEntries().find((entry) => isUpload(entry) && entry.recordId === attachmentId);

/**
 * Copies `file` to app storage and queues it. Resolves to the attachment's id before it is sent.
 * `values` are `parentType`, `parentId` and optionally `isStaffOnly`.
 */
export async function enqueueUpload({ file, subtitle, ...values }) {
  const userId = getSessionUserId();
  const mutation = buildCreateMutation(resource, values);
  await getAdapters().fileStore.storeUpload(userId, mutation.recordId, file);
  await enqueueMutation({
    ...mutation,
    file: omit(file, "uri"),
    title: file.name,
    subtitle,
    preview: {
      fileName: file.name,
      kind: getFileKind(file),
      contentType: file.mimeType,
      sizeBytes: file.size,
      uploadedById: userId,
      createdAt: getCurrentDateTime(),
    },
  });
  flushOutbox();
  return mutation.recordId;
}

export function updateAttachment(attachment, values, formContext) {
  const mutation = buildUpdateMutation(resource, attachment, values);
  return submitMutation({ ...mutation, title: attachment.fileName }, formContext);
}

/** Cancels the upload if the attachment has not been sent yet. */
export async function deleteAttachment(attachment) {
  const queuedUpload = findQueuedUpload(attachment.id);
  if (!queuedUpload) {
    return submitMutation({ ...buildDeleteMutation(resource, attachment), title: attachment.fileName });
  }
  await discardOutboxEntry(queuedUpload);
  return { recordId: attachment.id, status: "saved" };
}
