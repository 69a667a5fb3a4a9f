import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";

import i18n from "../../i18n";
import { UserFacingError } from "../../utils/errors";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Opens the file in another Android app. */
export async function openDocument({ uri, mimeType }) {
  const intent = { data: new File(uri).contentUri, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync("android.intent.action.VIEW", intent).catch((error) => {
    throw new UserFacingError(i18n.t("files:errors.noViewer"), { cause: error });
  });
}

/** The iOS web view renders PDF and Office files. Android's renders neither. */
export const canEmbedDocument = () => Platform.OS === "ios";

const isLocalRequest = ({ url }) => /^(file|about|x-apple-ql-id):/.test(url);

export function DocumentFrame({ file }) {
  return (
    <WebView
      accessibilityLabel={file.name}
      source={{ uri: file.uri }}
      allowingReadAccessToURL={file.uri}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={isLocalRequest}
      javaScriptEnabled={false}
      incognito
    />
  );
}
