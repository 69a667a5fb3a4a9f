import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import i18n from "../../i18n";
import { UserFacingError } from "../../utils/errors";

const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

export const shareFile = ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name });

/** Copies the file to a directory that the user chooses. Resolves to false if they cancel. */
export async function saveFile({ uri }) {
  const directory = await Directory.pickDirectoryAsync().catch((error) => {
    if (!CANCELLATION_CODES.includes(error.code)) throw error;
  });
  if (!directory) return false;
  const file = new File(uri);
  if (directory.list().some((entry) => entry.name === file.name)) {
    throw new UserFacingError(i18n.t("files:errors.nameTaken"));
  }
  await file.copy(directory);
  return true;
}
