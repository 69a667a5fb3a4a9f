import { buildUpdateMutation } from "../api/mutations";
import { fetchResidenceRecord, patchResidenceRecord } from "../api/residence";
import { refetchAfterWrite } from "../store/onlineWrites";

import { useUncachedQuery } from "./useCachedQuery";

export function useResidenceRecord(workerId) {
  return useUncachedQuery({
    queryKey: ["residence", workerId],
    queryFn: () => fetchResidenceRecord(workerId),
  });
}

/** Sends at once, so that the values never enter the outbox. An empty `cardNumber` keeps the saved one. */
export function updateResidenceRecord(record, { cardNumber, ...values }) {
  const { body } = buildUpdateMutation("residence", record, values);
  const request = patchResidenceRecord(record.workerId, { ...body, ...(cardNumber && { cardNumber }) });
  return refetchAfterWrite(request, "residence", "deadlines");
}
