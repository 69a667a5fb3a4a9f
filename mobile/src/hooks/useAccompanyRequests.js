import { fetchAccompanyRequest, fetchAccompanyRequests } from "../api/buddies";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { showSaveToast } from "../store/toast";
import { getRequestTitle } from "../utils/buddies";
import { getCurrentDateTime } from "../utils/dates";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";
import { useCurrentUser } from "./useSession";

const resource = "accompany-requests";
const fetchPage = fetchAccompanyRequests;

/** One worker's requests or, without `workerId`, the signed-in supporter's. */
export const defineAccompanyRequestList = (workerId) => ({
  resource,
  fetchPage,
  params: { workerId },
  loadsAllPages: true,
});

export const useAccompanyRequests = (workerId, queryOptions) =>
  useRecordList(defineAccompanyRequestList(workerId), queryOptions);

/** A worker's or supporter's come from their full list, which is cached for offline use. */
export function useEventRequests(eventId) {
  const { id, role } = useCurrentUser();
  const params = { staff: { eventId }, worker: { workerId: id } }[role];
  const query = useRecordList({ ...defineAccompanyRequestList(), params });
  return { ...query, data: query.data?.filter((request) => request.eventId === eventId) };
}

export function useEscalatedRequests() {
  const matchesRecord = (request) => request.status === "pending";
  return useRecordList({ resource, fetchPage, params: { isEscalated: true }, matchesRecord });
}

export const useAccompanyRequest = (requestId) =>
  useRecord({ resource, recordId: requestId, fetchRecord: fetchAccompanyRequest });

export function createAccompanyRequest(pair, { eventTitle, ...values }, formContext) {
  const { workerId, workerName, supporterId, supporterName } = pair;
  const preview = {
    workerId,
    workerName,
    supporterId,
    supporterName,
    eventTitle,
    status: "pending",
    createdAt: getCurrentDateTime(),
  };
  const title = getRequestTitle({ eventTitle, ...values });
  return submitMutation(
    { ...buildCreateMutation(resource, values), title, subtitle: supporterName, preview },
    formContext,
  );
}

export async function requestEventAccompaniment(pair, event) {
  const values = { eventId: event.id, eventTitle: event.title, date: event.date };
  showSaveToast(await createAccompanyRequest(pair, values), i18n.t("events:requestSent"));
}

async function changeRequestStatus(request, status, successMessage) {
  const mutation = buildUpdateMutation(resource, request, { status });
  const result = await submitMutation({
    ...mutation,
    title: getRequestTitle(request),
    subtitle: request.workerName,
  });
  showSaveToast(result, successMessage);
}

export const acceptAccompanyRequest = (request) =>
  changeRequestStatus(request, "accepted", i18n.t("buddyOffice:acceptedToast"));

export const declineAccompanyRequest = (request) =>
  changeRequestStatus(request, "declined", i18n.t("buddyOffice:declinedToast"));

export async function cancelAccompanyRequest(request) {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("buddy:cancel.title"),
    message: i18n.t("buddy:cancel.message"),
    confirmLabel: i18n.t("buddy:cancel.action"),
    isDestructive: true,
  });
  if (isConfirmed) await changeRequestStatus(request, "cancelled", i18n.t("buddy:statuses.cancelled"));
}
