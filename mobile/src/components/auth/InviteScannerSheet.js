import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { colors, radii } from "../../constants/theme";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";

const INVITE_CODE_PATTERN = /^[0-9A-Z]{4}(-[0-9A-Z]{4}){2}$/;

export default function InviteScannerSheet({ onScanCode, onClose }) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState(null);
  const { QrScannerView } = getAdapters().qrScanner;

  function handleScan(text) {
    if (INVITE_CODE_PATTERN.test(text)) onScanCode(text);
    else setErrorMessage(t("inviteScanner:notAnInvite"));
  }

  return (
    <Sheet isVisible isFullHeight title={t("inviteScanner:scan")} onClose={onClose}>
      <View style={styles.viewfinder}>
        <QrScannerView onScan={handleScan} onError={() => setErrorMessage(t("inviteScanner:cameraFailed"))} />
        <View style={styles.frame} />
      </View>
      <Notice tone={errorMessage ? "danger" : "info"} message={errorMessage ?? t("inviteScanner:hint")} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  frame: {
    width: 220,
    height: 220,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: colors.onPrimary,
    pointerEvents: "none",
  },
});
