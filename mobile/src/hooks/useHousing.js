import { fetchHousing } from "../api/housing";
import { buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { prefetchRecord, useRecord } from "./useRecord";

const resource = "housing";

export const useHousing = (workerId) =>
  useRecord({ resource, recordId: workerId, fetchRecord: fetchHousing });

export const prefetchHousing = (workerId) =>
  prefetchRecord({ resource, recordId: workerId, fetchRecord: fetchHousing });

export function updateHousing(worker, housing, values, formContext) {
  const mutation = {
    ...buildUpdateMutation(resource, housing, values),
    path: `/workers/${worker.id}/housing`,
    title: i18n.t("duties:staffNames.housing"),
    subtitle: worker.displayName,
  };
  return submitMutation(mutation, formContext);
}
