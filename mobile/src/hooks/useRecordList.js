import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";

import { prefetchQuery } from "../store/prefetch";
import { flattenPages } from "../store/recordCache";
import { isAccessLost } from "../utils/errors";
import { applyPendingMutations } from "../utils/pendingMutations";

import { combineQueries } from "./useCachedQuery";
import { useIsAwaitingCreation, useResourceEntries } from "./useOutbox";

const MAX_PAGE_SIZE = 200;

/**
 * @typedef {object} ListDefinition
 * @property {string} resource
 * @property {(params: object) => Promise<{items: object[], nextCursor: ?string}>} fetchPage
 * @property {object} [params]
 * @property {boolean} [loadsAllPages] For a list that is small by nature, such as one worker's tasks.
 * @property {(record: object) => boolean} [matchesRecord] Whether an unsent record belongs in the list.
 *   The default compares the `params` whose names end in "Id".
 */

const listIdParams = (params) =>
  Object.entries(params).filter(([name, value]) => value && name.endsWith("Id"));

async function fetchAllPages(fetchPage, params) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ ...params, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items, nextCursor: null };
}

/** @param {ListDefinition} definition */
function buildQueryOptions({ resource, fetchPage, params = {}, loadsAllPages, matchesRecord }) {
  const matchesIdParams = (record) => listIdParams(params).every(([name, value]) => record[name] === value);
  return {
    queryKey: [resource, "list", params],
    queryFn: ({ pageParam }) =>
      loadsAllPages ? fetchAllPages(fetchPage, params) : fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { matchesRecord: matchesRecord ?? matchesIdParams },
  };
}

/** Fetches a list into the offline cache and returns its records. */
export async function prefetchRecordList(definition) {
  return flattenPages(await prefetchQuery(buildQueryOptions(definition)));
}

/**
 * A cached, paginated list with the outbox's unsent changes applied.
 *
 * @param {ListDefinition} definition
 * @param {object} [queryOptions] Further useInfiniteQuery options, such as `enabled`.
 */
export function useRecordList(definition, { enabled = true, ...queryOptions } = {}) {
  const options = buildQueryOptions(definition);
  const entries = useResourceEntries(definition.resource);
  // The server has no children of a record that it has not received yet.
  const isParentUnsent = useIsAwaitingCreation(listIdParams(definition.params ?? {}).map(([, id]) => id));
  const query = useInfiniteQuery({
    ...options,
    subscribed: useIsFocused(),
    enabled: enabled && !isParentUnsent,
    ...queryOptions,
  });

  const fetchedRecords = isAccessLost(query.error) ? undefined : flattenPages(query.data);
  const records = fetchedRecords ?? (isParentUnsent ? [] : undefined);
  const belongsInList = (record) => !record.syncStatus || options.meta.matchesRecord(record);
  return {
    data: records && applyPendingMutations(records, entries).filter(belongsInList),
    error: query.error,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Shows several useRecordList results as one list, which loads their further pages in turn. */
export function concatenateLists(queries) {
  const unfinishedQuery = queries.find((query) => query.hasNextPage);
  return {
    ...combineQueries(queries, (...lists) => lists.flat()),
    hasNextPage: Boolean(unfinishedQuery),
    fetchNextPage: unfinishedQuery?.fetchNextPage,
  };
}
