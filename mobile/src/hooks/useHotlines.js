import { fetchHotline, fetchHotlines } from "../api/hotlines";
import { buildDeleteMutation, buildSaveMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { requestConfirmation, showSaveToast } from "./useFeedback";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "hotlines";

export const defineHotlineList = () => ({ resource, fetchPage: fetchHotlines, loadsAllPages: true });

export const useHotlines = () => useRecordList(defineHotlineList());

export const useHotline = (hotlineId) =>
  useRecord({ resource, recordId: hotlineId, fetchRecord: fetchHotline });

/** Updates `hotline`, or creates one if it is null. */
export function saveHotline(hotline, values, formContext) {
  const mutation = buildSaveMutation(resource, hotline, values);
  return submitMutation({ ...mutation, title: values.name }, formContext);
}

export async function deleteHotline(hotline) {
  const title = hotline.name;
  const isConfirmed = await requestConfirmation({
    title,
    message: i18n.t("hotlinesOffice:deleteMessage"),
    confirmLabel: i18n.t("hotlinesOffice:delete"),
    isDestructive: true,
  });
  if (isConfirmed) showSaveToast(await submitMutation({ ...buildDeleteMutation(resource, hotline), title }));
}
