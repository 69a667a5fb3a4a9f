import i18n from "../i18n";
import { showMenu } from "../store/dialog";

import { downloadFile, saveFile, shareFile } from "./useFiles";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Downloads /exports/`exportName`, then offers to share or save the workbook. */
export async function exportWorkbook(exportName, params = {}) {
  const file = await downloadFile({
    path: `/exports/${exportName}?${new URLSearchParams(params)}`,
    name: `${["otonari", exportName, ...Object.values(params)].join("_")}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  });
  await showMenu({
    title: i18n.t("exportsOffice:ready"),
    items: [
      { label: i18n.t("exportsOffice:share"), icon: "share-outline", onPress: () => shareFile(file) },
      { label: i18n.t("exportsOffice:save"), icon: "download-outline", onPress: () => saveFile(file) },
    ],
  });
}
