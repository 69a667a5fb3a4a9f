// Temporary files are object URLs. Queued uploads are in Cache Storage, so they survive a reload.
const objectUrls = new Set();
const downloadsByCacheKey = new Map();

function createObjectUrl(blob) {
  const url = URL.createObjectURL(blob);
  objectUrls.add(url);
  return url;
}

export function createLocalFile(blob, name) {
  return { uri: createObjectUrl(blob), name, mimeType: blob.type, size: blob.size };
}

export async function downloadFile({ url, headers, name, cacheKey = crypto.randomUUID(), signal }) {
  if (!downloadsByCacheKey.has(cacheKey)) {
    const response = await fetch(url, { headers, signal });
    const { ok, status } = response;
    if (!ok) throw Object.assign(new Error(`GET ${url} returned ${status}`), { status });
    downloadsByCacheKey.set(cacheKey, createLocalFile(await response.blob(), name));
  }
  return downloadsByCacheKey.get(cacheKey);
}

/** A video element cannot send an Authorization header, so the preview downloads the whole video. */
export const createStreamSource = async (request) => ({
  uri: (await downloadFile({ ...request, cacheKey: request.url })).uri,
});

export async function deleteDownload(cacheKey) {
  for (const key of downloadsByCacheKey.keys()) {
    if (key.split("/")[0] === cacheKey) downloadsByCacheKey.delete(key);
  }
}

export const eraseDownloads = async () => downloadsByCacheKey.clear();

/** No object URL outlives the page. */
export async function deleteExpiredFiles() {}

export async function eraseTemporaryFiles() {
  objectUrls.forEach((url) => URL.revokeObjectURL(url));
  objectUrls.clear();
  downloadsByCacheKey.clear();
}

const getUploadCacheName = (userId) => `uploads-${userId}`;
const openUploadCache = (userId) => caches.open(getUploadCacheName(userId));
const readBlob = async (uri) => (await fetch(uri)).blob();

export async function storeUpload(userId, uploadId, file) {
  await (await openUploadCache(userId)).put(`/${uploadId}`, new Response(await readBlob(file.uri)));
}

export async function findUploadUri(userId, uploadId) {
  const response = await (await openUploadCache(userId)).match(`/${uploadId}`);
  return response ? createObjectUrl(await response.blob()) : null;
}

export const deleteUpload = async (userId, uploadId) =>
  (await openUploadCache(userId)).delete(`/${uploadId}`);

export const eraseUploads = (userId) => caches.delete(getUploadCacheName(userId));

export const createFormPart = async ({ uri, name, mimeType }) =>
  new File([await readBlob(uri)], name, { type: mimeType });
