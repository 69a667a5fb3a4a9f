// Removes downloaded attachments from the phone once the server stops offering them to the user.
import difference from "lodash/difference";

import { getAdapters } from "../adapters/registry";
import { isAccessLost, reportError } from "../utils/errors";

import { queryClient } from "./queryClient";
import { flattenPages } from "./recordCache";

function listAttachmentIds({ queryKey: [resource, kind], state: { data, error } }) {
  if (!data || isAccessLost(error)) return [];
  if (resource === "messages") return data.messages.flatMap((message) => message.attachmentId ?? []);
  if (resource !== "attachments") return [];
  return kind === "list" ? flattenPages(data).map((attachment) => attachment.id) : [data.id];
}

/** Deletes the download of each attachment that leaves a query's result. Returns the unsubscribe function. */
export function watchDownloads() {
  const attachmentIdsByQuery = new WeakMap();

  function inspectQuery(query) {
    const attachmentIds = listAttachmentIds(query);
    for (const attachmentId of difference(attachmentIdsByQuery.get(query), attachmentIds)) {
      getAdapters().fileStore.deleteDownload(attachmentId).catch(reportError);
    }
    attachmentIdsByQuery.set(query, attachmentIds);
  }

  const queryCache = queryClient.getQueryCache();
  queryCache.getAll().forEach(inspectQuery);
  return queryCache.subscribe(({ type, query }) => type === "updated" && inspectQuery(query));
}
