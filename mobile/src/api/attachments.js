import { apiClient } from "./client";
import { postFile } from "./files";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_AttachmentResponse_"]>} */
export const fetchAttachments = (params) => apiClient.get("/attachments", { params });

/** @returns {Promise<Schemas["AttachmentResponse"]>} */
export const fetchAttachment = (attachmentId) => apiClient.get(`/attachments/${attachmentId}`);

/**
 * `params` are `parentType`, `parentId`, and optionally `id` and `isStaffOnly`. `onProgress` gets 0 to 1.
 *
 * @returns {Promise<Schemas["AttachmentResponse"]>}
 */
export function uploadAttachment({ file, onProgress, signal, idempotencyKey, ...params }) {
  return postFile("/attachments", file, {
    params,
    signal,
    headers: { "Idempotency-Key": idempotencyKey },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
