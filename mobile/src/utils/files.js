import { BYTES_PER_MEGABYTE, FILE_KINDS } from "../constants/files";
import i18n from "../i18n";

import { UserFacingError } from "./errors";

export const getFileKind = ({ mimeType }) => /^(image|video)\//.exec(mimeType)?.[1] ?? "document";

export function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Throws if the server would reject `file` for its size. */
export function checkFileSize(file) {
  const { name, size } = file;
  const limit = FILE_KINDS[getFileKind(file)].limitMb;
  if (size === 0) throw new UserFacingError(i18n.t("files:errors.empty", { name }));
  if (size > limit * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(i18n.t("files:errors.tooLarge", { name, limit }));
  }
}
