import { keepPreviousData } from "@tanstack/react-query";
import pickBy from "lodash/pickBy";

import { createBuddyPair, fetchBuddyCandidates, fetchBuddyPairs, updateBuddyPair } from "../api/buddies";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { refetchAfterWrite } from "../store/onlineWrites";
import { showToast } from "../store/toast";
import { listActivePairs } from "../utils/buddies";

import { useRecordList } from "./useRecordList";

const resource = "buddy-pairs";

/** One worker's pairs or, without `workerId`, the signed-in supporter's. */
export function definePairList(workerId) {
  return { resource, fetchPage: fetchBuddyPairs, params: { workerId }, loadsAllPages: true };
}

export const useBuddyPairs = (workerId) => useRecordList(definePairList(workerId));

export function useActivePair(workerId) {
  return listActivePairs(useRecordList(definePairList(workerId), { enabled: Boolean(workerId) }).data)[0];
}

export const usePairsByStatus = (status) =>
  useRecordList({ resource, fetchPage: fetchBuddyPairs, params: { status } });

export function useBuddyCandidates(filters) {
  const definition = {
    resource: "buddy-candidates",
    fetchPage: fetchBuddyCandidates,
    params: pickBy(filters),
  };
  return useRecordList(definition, { placeholderData: keepPreviousData });
}

async function sendPairChange(request, successMessage) {
  await refetchAfterWrite(request, resource, "accompany-requests", "tasks", "threads");
  showToast(successMessage);
}

export const proposeBuddyPair = (workerId, supporterId) =>
  sendPairChange(createBuddyPair({ workerId, supporterId }), i18n.t("buddyOffice:candidates.asked"));

export const acceptBuddyPair = (pair) =>
  sendPairChange(updateBuddyPair(pair.id, { status: "active" }), i18n.t("buddyOffice:acceptedToast"));

export const closePairProposal = (pair) =>
  sendPairChange(updateBuddyPair(pair.id, { status: "ended" }), i18n.t("buddyOffice:proposalClosed"));

export async function endBuddyPair(pair) {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("buddy:end.title"),
    message: i18n.t("buddy:end.message"),
    confirmLabel: i18n.t("buddy:end.action"),
    isDestructive: true,
  });
  if (isConfirmed)
    await sendPairChange(updateBuddyPair(pair.id, { status: "ended" }), i18n.t("buddy:end.done"));
}
