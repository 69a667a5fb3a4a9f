// Restores the first screen's results in one read, so that its first render is filled. Any other query
// restores its own result after it mounts, which costs a skeleton and another render.
import { PERSISTER_KEY_PREFIX } from "@tanstack/query-persist-client-core";

import { cacheStorage } from "./cacheStorage";
import { createPersister, queryClient } from "./queryClient";

const INDEX_KEY = "startup-queries";

/** Stores which queries are active, for the next launch. */
export function recordStartupQueries() {
  const queries = queryClient.getQueryCache().findAll({ type: "active" });
  const keys = queries.map(({ queryHash }) => `${PERSISTER_KEY_PREFIX}-${queryHash}`);
  // dataUpdatedAt orders the cache's eviction.
  return cacheStorage.setItem(INDEX_KEY, JSON.stringify({ dataUpdatedAt: Date.now(), keys }));
}

/** The restored queries are stale, so each is refetched when it mounts. */
export async function restoreStartupQueries() {
  const index = JSON.parse(await cacheStorage.getItem(INDEX_KEY));
  if (!index) return;
  const storage = { ...cacheStorage, entries: () => cacheStorage.getItems(index.keys) };
  await createPersister(storage).restoreQueries(queryClient);
  await queryClient.invalidateQueries({ refetchType: "none" });
}
