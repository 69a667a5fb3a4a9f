import { buildDeleteMutation, buildSaveMutation } from "../api/mutations";
import { fetchStudyResource, fetchStudyResources } from "../api/studyResources";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { showSaveToast } from "../store/toast";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "study-resources";

export const defineStudyResourceList = () => ({ resource, fetchPage: fetchStudyResources });

/** Refetched on every open, because a worker gets no events for study resources. */
export const useStudyResources = () => useRecordList(defineStudyResourceList(), { staleTime: 0 });

export const useStudyResource = (recordId) =>
  useRecord({ resource, recordId, fetchRecord: fetchStudyResource });

/** Creates a record if `studyResource` is null. */
export function saveStudyResource(studyResource, values, formContext) {
  const mutation = buildSaveMutation(resource, studyResource, values);
  return submitMutation({ ...mutation, title: values.title }, formContext);
}

export async function deleteStudyResource(studyResource) {
  const { title } = studyResource;
  const isConfirmed = await requestConfirmation({
    title,
    message: i18n.t("lessonsOffice:study.removeMessage"),
    confirmLabel: i18n.t("lessonsOffice:study.remove"),
    isDestructive: true,
  });
  if (isConfirmed)
    showSaveToast(await submitMutation({ ...buildDeleteMutation(resource, studyResource), title }));
}
