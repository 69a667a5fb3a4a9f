// Query keys are [resource, "list", params], [resource, "detail", id] or [resource, otherName, ...].
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";

import { version } from "../../package.json";
import { cacheStorage } from "./cacheStorage";

const STALE_TIME_MS = 30_000;
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export const queryPersister = createQueryPersister({
  storage: cacheStorage,
  buster: version,
  maxAge: CACHE_MAX_AGE_MS,
  refetchOnRestore: "always",
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: queryPersister.persisterFn,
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
