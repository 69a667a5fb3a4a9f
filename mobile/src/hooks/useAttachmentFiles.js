import { useQuery } from "@tanstack/react-query";

import { createStreamSource, downloadFile } from "../api/files";
import { loadQueuedFile } from "../store/uploads";

import { findQueuedUpload } from "./useAttachments";
import { useIsAwaitingCreation } from "./useOutbox";

const getContentPath = (attachmentId) => `/attachments/${attachmentId}/content`;

/** The attachment's content on this phone. It is downloaded once, and then available offline. */
export function loadAttachmentFile({ id, fileName, contentType }) {
  return downloadFile({ path: getContentPath(id), name: fileName, mimeType: contentType, cacheKey: id });
}

/** Until an attachment is uploaded, its queued file serves as every `variant`. */
function useSourceQuery(attachmentId, variant, loadSource) {
  const isQueued = useIsAwaitingCreation([attachmentId]);
  return useQuery({
    queryKey: ["files", variant, attachmentId, isQueued],
    queryFn() {
      const queuedUpload = findQueuedUpload(attachmentId);
      return queuedUpload ? loadQueuedFile(queuedUpload) : loadSource();
    },
    // A source holds a temporary URI or a token, so it is never stored.
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useThumbnailSource(attachmentId) {
  return useSourceQuery(attachmentId, "thumbnail", () =>
    downloadFile({
      path: `/attachments/${attachmentId}/thumbnail`,
      name: "thumbnail.jpg",
      mimeType: "image/jpeg",
      cacheKey: `${attachmentId}/thumbnail`,
    }),
  );
}

/** A local file, or for a video a source that streams from the server. */
export function useContentSource(attachment) {
  const { id, kind } = attachment;
  return useSourceQuery(id, "content", () =>
    kind === "video" ? createStreamSource(getContentPath(id)) : loadAttachmentFile(attachment),
  );
}
