import difference from "lodash/difference";
import { useEffect } from "react";

import { getAdapters } from "../adapters/registry";
import { eraseResources, queryClient } from "../store/queryClient";
import { flattenPages } from "../store/recordCache";
import { listActivePairs } from "../utils/buddies";
import { reportError } from "../utils/errors";

// The resources that may hold records which a user could read only while paired.
const PAIR_RESOURCES_BY_ROLE = {
  worker: ["threads", "messages"],
  supporter: ["threads", "messages", "tasks", "attachments"],
};

async function erasePairRecords(resources) {
  await eraseResources(...resources);
  if (resources.includes("attachments")) await getAdapters().fileStore.eraseDownloads();
}

/** Erases the stored records that depended on a pair, once the user's pair list shows that it has ended. */
export function useEndedPairCleanup(role) {
  useEffect(() => {
    const resources = PAIR_RESOURCES_BY_ROLE[role];
    if (!resources) return undefined;
    let previousPairIds = [];

    function inspectQuery(query) {
      const [resource, kind] = query.queryKey;
      if (resource !== "buddy-pairs" || kind !== "list" || !query.state.data) return;
      const pairIds = listActivePairs(flattenPages(query.state.data)).map((pair) => pair.id);
      const hasEndedPair = difference(previousPairIds, pairIds).length > 0;
      previousPairIds = pairIds;
      if (hasEndedPair) erasePairRecords(resources).catch(reportError);
    }

    const queryCache = queryClient.getQueryCache();
    // The pair list may have been restored before the first render.
    queryCache.getAll().forEach(inspectQuery);
    return queryCache.subscribe(({ query }) => inspectQuery(query));
  }, [role]);
}
