import { getAdapters } from "../adapters/registry";
import { DEFAULT_FILE_KINDS, FILE_KINDS } from "../constants/files";
import i18n from "../i18n";
import { requestConfirmation, showMenu } from "../store/dialog";
import { showToast } from "../store/toast";
import { checkFileSize } from "../utils/files";

export { buildFileForm, downloadFile } from "../api/files";

async function capturePermittedPhoto(options) {
  const { filePicker } = getAdapters();
  if (await filePicker.requestCameraPermission()) return filePicker.capturePhoto(options);
  const isConfirmed = await requestConfirmation({
    title: i18n.t("files:camera.title"),
    message: i18n.t("files:camera.message"),
    confirmLabel: i18n.t("files:camera.openSettings"),
  });
  if (isConfirmed) await getAdapters().appSettings.openAppSettings();
  return [];
}

/**
 * Asks for a source and opens its picker. Resolves to no files if the user cancels.
 *
 * @returns {Promise<import("../adapters/device/fileStore").LocalFile[]>}
 */
export async function chooseFiles({ kinds = DEFAULT_FILE_KINDS, isMultiple, isSquare } = {}) {
  const { filePicker } = getAdapters();
  const mimeTypes = kinds.flatMap((kind) => FILE_KINDS[kind].mimeTypes);
  const items = [
    {
      label: i18n.t("files:sources.camera"),
      icon: "camera",
      onPress: () => capturePermittedPhoto({ isSquare }),
    },
    {
      label: i18n.t("files:sources.library"),
      icon: "images",
      onPress: () => filePicker.pickMedia({ allowsVideo: kinds.includes("video"), isMultiple, isSquare }),
    },
    kinds.includes("document") && {
      label: i18n.t("files:sources.document"),
      icon: "folder-open",
      onPress: () => filePicker.pickDocuments({ mimeTypes, isMultiple }),
    },
  ];
  const files = (await showMenu({ title: i18n.t("files:add"), items })) ?? [];
  files.forEach(checkFileSize);
  return files;
}

/** Resolves to null if the user cancels. */
export async function pickDocument(mimeTypes) {
  const [file = null] = await getAdapters().filePicker.pickDocuments({ mimeTypes });
  return file;
}

export const shareFile = (file) => getAdapters().fileSharing.shareFile(file);

export async function saveFile(file) {
  if (await getAdapters().fileSharing.saveFile(file)) showToast(i18n.t("common:saved"));
}

export const printHtml = (html) => getAdapters().printer.printHtml(html);

export const createPdf = ({ html, name }) =>
  getAdapters().printer.createPdf({ html, name: name.endsWith(".pdf") ? name : `${name}.pdf` });
