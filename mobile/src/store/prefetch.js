// Fills the offline cache ahead of use.
import { cacheStorage } from "./cacheStorage";
import { queryClient } from "./queryClient";

/** Resolves to a query's current result once it is cached, and rejects if the server did not supply it. */
export async function prefetchQuery(options) {
  const fetchResult = () =>
    options.getNextPageParam ? queryClient.fetchInfiniteQuery(options) : queryClient.fetchQuery(options);
  // The persister returns a stored result at once and refetches it in the next macrotask. The second
  // call joins that request.
  await fetchResult();
  await new Promise((resolve) => setTimeout(resolve));
  return fetchResult();
}

/** Calls `prefetch`, unless a call for the same `name` succeeded within `maxAgeMs`, in any launch. */
export async function prefetchIfOutdated(name, maxAgeMs, prefetch) {
  const key = `prefetch-${name}`;
  const startTime = Date.now();
  // A negative age means that the phone's clock was set back.
  const ageMs = startTime - (await cacheStorage.getUpdateTime(key));
  if (ageMs >= 0 && ageMs < maxAgeMs) return;
  await prefetch();
  // The marker is older than the results that it covers, so the cache evicts it first.
  await cacheStorage.setItem(key, JSON.stringify({ dataUpdatedAt: startTime }));
}
