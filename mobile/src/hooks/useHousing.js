import { fetchHousing } from "../api/housing";
import { buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { prefetchQuery } from "../store/prefetch";
import { useRecord } from "./useRecord";

const resource = "housing";

export const useHousing = (workerId) =>
  useRecord({ resource, recordId: workerId, fetchRecord: fetchHousing });

export function prefetchHousing(workerId) {
  return prefetchQuery({
    queryKey: [resource, "detail", workerId],
    queryFn: () => fetchHousing(workerId),
  });
}

export function updateHousing(worker, housing, values, formContext) {
  const mutation = {
    ...buildUpdateMutation(resource, housing, values),
    path: `/workers/${worker.id}/housing`,
    title: i18n.t("duties:staffNames.housing"),
    subtitle: worker.displayName,
  };
  return submitMutation(mutation, formContext);
}
