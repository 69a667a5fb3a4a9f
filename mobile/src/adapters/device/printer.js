import { printAsync, printToFileAsync } from "expo-print";

import { renameTemporaryFile } from "./fileStore";

// In points. iOS reads `margins`; Android reads the document's @page rule instead.
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };
// iOS rejects with this code when the user closes the print dialog.
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";

export async function printHtml(html) {
  await printAsync({ html, ...A4_PAGE }).catch((error) => {
    if (error.code !== CANCELLATION_CODE) throw error;
  });
}

/** `name` ends in ".pdf". */
export async function createPdf({ html, name }) {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  return renameTemporaryFile({ uri, name, mimeType: "application/pdf" });
}
