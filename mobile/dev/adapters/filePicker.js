import { createLocalFile } from "./fileStore";

function openFileInput(properties) {
  const input = Object.assign(document.createElement("input"), { type: "file", ...properties });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].map((file) => createLocalFile(file, file.name)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** A file input needs no permission. */
export const requestCameraPermission = async () => true;

export const capturePhoto = () => openFileInput({ accept: "image/*", capture: "environment" });

export const pickMedia = ({ allowsVideo, isMultiple }) =>
  openFileInput({ accept: allowsVideo ? "image/*,video/*" : "image/*", multiple: isMultiple });

export const pickDocuments = ({ mimeTypes, isMultiple }) =>
  openFileInput({ accept: mimeTypes.join(), multiple: isMultiple });
