// Query keys are [resource, "list", params], [resource, "detail", id] or [resource, otherName, ...].
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryCache, QueryClient } from "@tanstack/react-query";

import { version } from "../../package.json";
import { waitForFirstHandshake } from "../api/socket";
import { isAccessLost, reportError } from "../utils/errors";

import { cacheStorage } from "./cacheStorage";

const STALE_TIME_MS = 30_000;
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export const createPersister = (storage) =>
  createQueryPersister({ storage, buster: version, maxAge: CACHE_MAX_AGE_MS, refetchOnRestore: "always" });

export const queryPersister = createPersister(cacheStorage);

/**
 * Every connect of the socket refetches the active queries, because events were missed before it. At start-up,
 * a query that has a result to show therefore waits for the socket, and is requested once instead of twice.
 */
function runPersistedQuery(queryFn, context, query) {
  async function fetchResult(queryContext) {
    if (query.state.data !== undefined) await waitForFirstHandshake();
    return queryFn(queryContext);
  }
  return queryPersister.persisterFn(fetchResult, context, query);
}

function eraseWithdrawnResult(error, { queryKey }) {
  if (isAccessLost(error)) queryPersister.removeQueries({ queryKey, exact: true }).catch(reportError);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: eraseWithdrawnResult }),
  defaultOptions: {
    queries: {
      persister: runPersistedQuery,
      staleTime: STALE_TIME_MS,
      // Offline, a query restores its stored result or fails at once; it never pauses.
      networkMode: "always",
      refetchOnReconnect: "always",
      retry: false,
    },
  },
});

export function invalidateResources(...resources) {
  return queryClient.invalidateQueries({ predicate: (query) => resources.includes(query.queryKey[0]) });
}

/** For a loss of access: removes the resources' results from memory and from storage, then refetches. */
export async function eraseResources(...resources) {
  for (const resource of resources) {
    await queryPersister.removeQueries({ queryKey: [resource] });
    queryClient.resetQueries({ queryKey: [resource] });
  }
}
