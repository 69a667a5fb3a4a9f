import { useState } from "react";

import { deleteDraft, getDraft, saveDraft } from "../store/drafts";
import { showErrorToast } from "../store/toast";

/** useState whose value is also stored as a draft. An empty string or list deletes the draft. */
export function useDraftState(draftKey, emptyValue) {
  const readValue = () => getDraft(draftKey) ?? emptyValue;
  const [value, setValue] = useState(readValue);

  function updateValue(computeValue) {
    const newValue = computeValue(readValue());
    setValue(newValue);
    (newValue.length > 0 ? saveDraft(draftKey, newValue) : deleteDraft(draftKey)).catch(showErrorToast);
  }

  return [value, updateValue];
}
