import pickBy from "lodash/pickBy";

import { buildActionMutation, buildUpdateMutation } from "../api/mutations";
import { fetchSupporter, fetchSupporterCounts, fetchSupporters } from "../api/supporters";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "supporters";

export const useSupporters = (filters) =>
  useRecordList({ resource, fetchPage: fetchSupporters, params: pickBy(filters) });

export const useSupporter = (supporterId) =>
  useRecord({ resource, recordId: supporterId, fetchRecord: fetchSupporter });

export const usePendingSupporterCount = () =>
  useCachedQuery({ queryKey: [resource, "counts"], queryFn: fetchSupporterCounts }).data?.pending;

export function updateSupporter(supporter, values, formContext) {
  const mutation = buildUpdateMutation(resource, supporter, values);
  return submitMutation({ ...mutation, title: i18n.t("supportersOffice:profile.title") }, formContext);
}

/** @param {"approve" | "reject" | "revoke"} decision */
export function reviewSupporter(supporter, decision, values, formContext) {
  const mutation = buildActionMutation(resource, supporter, decision, values);
  const title = i18n.t(`supportersOffice:decisions.${decision}.action`);
  return submitMutation({ ...mutation, title, subtitle: supporter.displayName }, formContext);
}
