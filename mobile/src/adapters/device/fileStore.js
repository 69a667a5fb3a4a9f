import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** @typedef {{uri: string, name: string, mimeType: string, size: number}} LocalFile */

const HOUR_MS = 60 * 60 * 1000;
// Each file is in a subdirectory of its own, whose modification time gives its age.
const DOWNLOADS = { directoryName: "downloads", maxAgeMs: 30 * 24 * HOUR_MS };
const SINGLE_USE_FILES = { directoryName: "files", maxAgeMs: HOUR_MS };
const LIBRARY_DIRECTORY_NAMES = ["DocumentPicker", "ImageManipulator", "ImagePicker", "Print"];
// A name has at most 255 bytes, and a character up to 4.
const MAX_NAME_LENGTH = 60;

function toStorableName(name) {
  const characters = [...name.replace(/[\\/:*?"<>|[\]{}^`%#]/g, "_")];
  const excessLength = Math.max(0, characters.length - MAX_NAME_LENGTH);
  // Cutting from the middle keeps the extension.
  characters.splice(MAX_NAME_LENGTH / 2, excessLength);
  return characters.join("");
}

const getCacheDirectory = (...segments) => new Directory(Paths.cache, ...segments);

/** Without a `cacheKey`, the file is for a single use. */
function prepareCacheFile(name, cacheKey) {
  const directory = cacheKey
    ? getCacheDirectory(DOWNLOADS.directoryName, cacheKey)
    : getCacheDirectory(SINGLE_USE_FILES.directoryName, randomUUID());
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, toStorableName(name));
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

const toLocalFile = (file, name, mimeType) => ({ uri: file.uri, name, mimeType, size: file.size });

/** Downloads at most once per `cacheKey`. A failure has the response's `status`, if one arrived. */
export async function downloadFile({ url, headers, name, mimeType, cacheKey, signal }) {
  const file = prepareCacheFile(name, cacheKey);
  if (!file.exists) {
    // Android leaves a partial file after a failure, which must not count as cached.
    const partialFile = new File(file.parentDirectory, randomUUID());
    await File.downloadFileAsync(url, partialFile, { headers, signal }).catch((error) => {
      deleteIfPresent(partialFile);
      // expo-file-system reports the status only in its message.
      throw Object.assign(error, {
        status: Number(/has status:? (\d+)/.exec(error.message)?.[1]) || undefined,
      });
    });
    await partialFile.move(file, { overwrite: true });
  }
  return toLocalFile(file, name, mimeType);
}

/** A source for expo-video, which streams it by range requests. */
export const createStreamSource = async ({ url, headers }) => ({ uri: url, headers });

/** Gives the temporary file at `uri` the `name` that the share sheet will show. */
export async function renameTemporaryFile({ uri, name, mimeType }) {
  const file = prepareCacheFile(name);
  await new File(uri).move(file);
  return toLocalFile(file, name, mimeType);
}

/** Also deletes the downloads whose keys start with `cacheKey` and a slash. */
export async function deleteDownload(cacheKey) {
  deleteIfPresent(getCacheDirectory(DOWNLOADS.directoryName, cacheKey));
}

export const eraseDownloads = async () => deleteIfPresent(getCacheDirectory(DOWNLOADS.directoryName));

export async function deleteExpiredFiles() {
  for (const { directoryName, maxAgeMs } of [DOWNLOADS, SINGLE_USE_FILES]) {
    const directory = getCacheDirectory(directoryName);
    for (const entry of directory.exists ? directory.list() : []) {
      if (Date.now() - entry.info().modificationTime > maxAgeMs) entry.delete();
    }
  }
}

export async function eraseTemporaryFiles() {
  for (const name of [DOWNLOADS.directoryName, SINGLE_USE_FILES.directoryName, ...LIBRARY_DIRECTORY_NAMES]) {
    deleteIfPresent(getCacheDirectory(name));
  }
}

// The system may purge the cache, so queued uploads are kept with the app's documents.
const getUploadDirectory = (userId) => new Directory(Paths.document, "uploads", userId);
const getUploadFile = (userId, uploadId) => new File(getUploadDirectory(userId), uploadId);

export async function storeUpload(userId, uploadId, file) {
  getUploadDirectory(userId).create({ intermediates: true, idempotent: true });
  await new File(file.uri).copy(getUploadFile(userId, uploadId));
}

/** The URI is never stored, because an iOS update moves the app's directory. */
export async function findUploadUri(userId, uploadId) {
  const file = getUploadFile(userId, uploadId);
  return file.exists ? file.uri : null;
}

export const deleteUpload = async (userId, uploadId) => deleteIfPresent(getUploadFile(userId, uploadId));

export const eraseUploads = async (userId) => deleteIfPresent(getUploadDirectory(userId));

/** A FormData value that React Native streams from disk. Android requires a type. */
export const createFormPart = async ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType || "application/octet-stream",
});
