// Reads and writes single records across the cached queries of their resource.
import maxBy from "lodash/maxBy";

import { reportError } from "../utils/errors";
import { isCreation } from "../utils/pendingMutations";

import { queryClient, queryPersister } from "./queryClient";

const findListQueries = (resource) => queryClient.getQueryCache().findAll({ queryKey: [resource, "list"] });

export const flattenPages = (data) => data?.pages.flatMap((page) => page.items);

/** Returns `{record, updatedAt}` from the most recently fetched list that contains the record. */
export function findListedRecord(resource, recordId) {
  const matches = findListQueries(resource).map(({ state }) => ({
    record: flattenPages(state.data)?.find((record) => record.id === recordId),
    updatedAt: state.dataUpdatedAt,
  }));
  return maxBy(
    matches.filter((match) => match.record),
    "updatedAt",
  );
}

function buildUpdatedPages(query, entry, record) {
  const isTarget = (item) => item.id === entry.recordId;
  const { data } = query.state;
  if (flattenPages(data).some(isTarget)) {
    const replaceItem = (item) => (entry.method === "DELETE" ? [] : [record ?? item]);
    return data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => (isTarget(item) ? replaceItem(item) : [item])),
    }));
  }
  if (record && isCreation(entry) && query.meta?.matchesRecord(record)) {
    const [firstPage, ...otherPages] = data.pages;
    return [{ ...firstPage, items: [record, ...firstPage.items] }, ...otherPages];
  }
  return null;
}

export function storeQueryData(queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  queryPersister.persistQueryByKey(queryKey, queryClient).catch(reportError);
}

/** Puts the server's response to an outbox entry into the cache, so that the row does not flicker. */
export function cacheMutationResponse(entry, response) {
  const record = response?.id === entry.recordId ? response : null;
  if (record) storeQueryData([entry.resource, "detail", record.id], record);
  for (const query of findListQueries(entry.resource).filter(({ state }) => state.data)) {
    const pages = buildUpdatedPages(query, entry, record);
    if (pages) storeQueryData(query.queryKey, { ...query.state.data, pages });
  }
}
