import { useNavigation, useRoute } from "@react-navigation/native";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";
import { useEffect, useState } from "react";

import { deleteDraft, getDraft, saveDraft } from "../store/drafts";
import { findOutboxEntry } from "../store/outbox";
import { showErrorToast, showSaveToast } from "../store/toast";

import { useRequestForm } from "./useRequestForm";

/** The first value passed in. A form edits this snapshot, so that a concurrent edit is detected. */
export const useSnapshot = (record) => useState(record)[0];

/**
 * The form of a screen that saves through the outbox. It adds to useRequestForm a draft that survives a
 * restart, the editing of a failed outbox entry, the toast, and leaving the screen.
 *
 * @param {object} options Those of useRequestForm, and:
 * @param {(values: object, formContext: object) => Promise<object>} options.onSave Passes `formContext` to
 *   submitMutation and returns its result.
 * @param {(result: object, values: object) => void} [options.onSaved] Defaults to going back.
 */
export function useRecordForm({ defaultValues, onSave, onSaved, ...formOptions }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { failedEntryId, ...params } = route.params ?? {};
  const draftKey = `${route.name}:${JSON.stringify(route.params ?? {})}`;
  const initialValues = useSnapshot({ ...defaultValues, ...findOutboxEntry(failedEntryId)?.origin.values });
  const [restoredDraft, setRestoredDraft] = useState(() => getDraft(draftKey));

  const form = useRequestForm({
    ...formOptions,
    defaultValues: { ...initialValues, ...restoredDraft },
    async onSubmit(values, inputValues) {
      const origin = { routeName: route.name, params, values: inputValues };
      const result = await onSave(values, { origin, failedEntryId });
      await deleteDraft(draftKey);
      showSaveToast(result);
      if (!navigation.isFocused()) return;
      if (failedEntryId) navigation.goBack();
      else if (result.status === "failed") navigation.replace("Outbox");
      else if (onSaved) onSaved(result, values);
      else navigation.goBack();
    },
  });

  const { subscribe, reset } = form;
  useEffect(() => {
    function storeDraft({ name, values }) {
      if (!name) return;
      // Only changed fields are stored, so an old draft does not undo other people's edits to the rest.
      const changes = pickBy(values, (value, fieldName) => !isEqual(value, initialValues[fieldName]));
      (isEmpty(changes) ? deleteDraft(draftKey) : saveDraft(draftKey, changes)).catch(showErrorToast);
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, draftKey, initialValues]);

  async function discardDraft() {
    reset(initialValues);
    setRestoredDraft(undefined);
    await deleteDraft(draftKey);
  }

  return { ...form, hasRestoredDraft: Boolean(restoredDraft), discardDraft };
}
