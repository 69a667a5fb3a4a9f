import { apiClient } from "./client";
import { buildFileForm } from "./files";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const UPLOAD_BASE_TIMEOUT_MS = 60_000;
// 128 kbit/s, the speed of a data plan that has reached its cap.
const MIN_UPLOAD_BYTES_PER_MS = 16;

/** @returns {Promise<Schemas["Page_AttachmentResponse_"]>} */
export const fetchAttachments = (params) => apiClient.get("/attachments", { params });

/** @returns {Promise<Schemas["AttachmentResponse"]>} */
export const fetchAttachment = (attachmentId) => apiClient.get(`/attachments/${attachmentId}`);

export async function postFile(path, file, config) {
  const timeout = UPLOAD_BASE_TIMEOUT_MS + Math.ceil(file.size / MIN_UPLOAD_BYTES_PER_MS);
  return apiClient.post(path, await buildFileForm(file), { ...config, timeout });
}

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
