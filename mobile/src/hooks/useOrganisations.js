import isEmpty from "lodash/isEmpty";
import pickBy from "lodash/pickBy";

import { buildSaveMutation } from "../api/mutations";
import { fetchOrganisation, fetchOrganisations } from "../api/organisations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "organisations";

export function useOrganisations(filters) {
  const params = pickBy(filters);
  // Only the server evaluates filters, so an organisation that it has not received is in the full list alone.
  const matchesRecord = (organisation) => isEmpty(params) || "supportLead" in organisation;
  return useRecordList({ resource, fetchPage: fetchOrganisations, params, matchesRecord });
}

export const useOrganisation = (orgId) =>
  useRecord({ resource, recordId: orgId, fetchRecord: fetchOrganisation });

export function saveOrganisation(organisation, values, formContext) {
  const mutation = buildSaveMutation(resource, organisation, values);
  return submitMutation(
    { ...mutation, title: i18n.t("adminOffice:organisation"), subtitle: values.name },
    formContext,
  );
}
