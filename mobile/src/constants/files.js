export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const DEFAULT_FILE_KINDS = ["image", "document"];

const OFFICE_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument";

/** The server enforces the same limits and types. Checking here avoids sending a file that must fail. */
export const FILE_KINDS = {
  image: {
    icon: "image",
    tone: "exchange",
    limitMb: 25,
    mimeTypes: ["image/jpeg", "image/png", "image/webp"],
  },
  document: {
    icon: "document-text",
    tone: "procedures",
    limitMb: 25,
    mimeTypes: [
      "application/pdf",
      "application/msword",
      "application/vnd.ms-excel",
      `${OFFICE_TYPE_PREFIX}.wordprocessingml.document`,
      `${OFFICE_TYPE_PREFIX}.spreadsheetml.sheet`,
      `${OFFICE_TYPE_PREFIX}.presentationml.presentation`,
    ],
  },
  video: {
    icon: "play-circle",
    tone: "japanese",
    limitMb: 200,
    mimeTypes: ["video/mp4", "video/quicktime", "video/webm"],
  },
};
