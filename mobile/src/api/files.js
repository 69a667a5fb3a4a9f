import { getAdapters } from "../adapters/registry";
import i18n from "../i18n";
import { session$ } from "../store/session";
import { ApiError, createNetworkError } from "../utils/errors";

import { apiClient } from "./client";

const UPLOAD_BASE_TIMEOUT_MS = 60_000;
// 128 kbit/s, the speed of a data plan that has reached its cap.
const MIN_UPLOAD_BYTES_PER_MS = 16;

let downloadController = new AbortController();

// The file store sends these requests itself, so that a file never passes through JavaScript memory.
function buildFileRequest(path) {
  return {
    url: apiClient.getUri({ baseURL: getAdapters().environment.apiUrl, url: path }),
    headers: { Authorization: `Bearer ${session$.token.peek()}`, "Accept-Language": i18n.language },
    signal: downloadController.signal,
  };
}

function convertDownloadError({ status }) {
  if (!status) return createNetworkError();
  const message = i18n.t(status >= 500 ? "common:errors.server" : "files:errors.unavailable");
  return new ApiError({ status, code: "download_failed", message });
}

async function sendFileRequest(path, sendRequest) {
  const request = buildFileRequest(path);
  try {
    return await sendRequest(request);
  } catch (error) {
    if (error.status === 401 && !request.signal.aborted) session$.isTokenRejected.set(true);
    throw convertDownloadError(error);
  }
}

/**
 * Downloads `path` to a temporary file.
 *
 * @param {{path: string, name: string, mimeType: string, cacheKey?: string}} options Pass a `cacheKey` only
 *   for content that never changes; it is then available offline.
 * @returns {Promise<import("../adapters/device/fileStore").LocalFile>}
 */
export const downloadFile = ({ path, ...options }) =>
  sendFileRequest(path, (request) => getAdapters().fileStore.downloadFile({ ...request, ...options }));

export const createStreamSource = (path) => sendFileRequest(path, getAdapters().fileStore.createStreamSource);

export function abortDownloads() {
  downloadController.abort();
  downloadController = new AbortController();
}

/** A multipart body with the parts `file` and `fileName`. */
export async function buildFileForm(file) {
  const form = new FormData();
  form.append("fileName", file.name);
  form.append("file", await getAdapters().fileStore.createFormPart(file));
  return form;
}

export async function postFile(path, file, config) {
  const timeout = UPLOAD_BASE_TIMEOUT_MS + Math.ceil(file.size / MIN_UPLOAD_BYTES_PER_MS);
  return apiClient.post(path, await buildFileForm(file), { ...config, timeout });
}
