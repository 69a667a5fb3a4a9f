import { observable } from "@legendapp/state";
import differenceBy from "lodash/differenceBy";

import { getAdapters } from "../adapters/registry";
import { uploadAttachment } from "../api/attachments";
import i18n from "../i18n";
import { ApiError, reportError } from "../utils/errors";

import { getOutboxEntries, subscribeToOutbox } from "./outbox";
import { getSessionUserId } from "./session";

/** The attachment id of the upload in flight, and its progress from 0 to 1. */
export const activeUpload$ = observable({ recordId: null, progress: 0 });

let activeController = null;
let unsubscribeFromOutbox = null;

/** An upload is an outbox entry with a `file`, whose content is in the file store under its `recordId`. */
export const isUpload = (entry) => Boolean(entry.file);

export async function loadQueuedFile(entry) {
  const uri = await getAdapters().fileStore.findUploadUri(entry.userId, entry.recordId);
  if (!uri)
    throw new ApiError({ status: 410, code: "file_missing", message: i18n.t("files:errors.unavailable") });
  return { ...entry.file, uri };
}

export async function sendUpload(entry) {
  activeController = new AbortController();
  activeUpload$.set({ recordId: entry.recordId, progress: 0 });
  try {
    return await uploadAttachment({
      ...entry.body,
      file: await loadQueuedFile(entry),
      idempotencyKey: entry.id,
      signal: activeController.signal,
      onProgress: (progress) => activeUpload$.progress.set(progress),
    });
  } finally {
    activeUpload$.recordId.set(null);
  }
}

function releaseUpload({ userId, recordId }) {
  if (activeUpload$.recordId.peek() === recordId) activeController.abort();
  // An ended session unloads its entries, but they and their files wait for the user's next sign-in.
  if (userId === getSessionUserId())
    getAdapters().fileStore.deleteUpload(userId, recordId).catch(reportError);
}

/** From now on, an upload that leaves the outbox has its request aborted and its file deleted. */
export function watchUploads() {
  let previousUploads = getOutboxEntries().filter(isUpload);
  unsubscribeFromOutbox?.();
  unsubscribeFromOutbox = subscribeToOutbox(() => {
    const uploads = getOutboxEntries().filter(isUpload);
    differenceBy(previousUploads, uploads, "recordId").forEach(releaseUpload);
    previousUploads = uploads;
  });
}
