import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getAdapters } from "../../adapters/registry";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

import InviteScannerSheet from "./InviteScannerSheet";

/** Asks for the camera, then scans the QR code of an invite. */
export default function InviteScanButton({ onScanCode }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function openScanner() {
    Keyboard.dismiss();
    const isGranted = await getAdapters().qrScanner.requestScannerPermission();
    setIsPermissionDenied(!isGranted);
    setIsScanning(isGranted);
  }

  function handleScanCode(code) {
    setIsScanning(false);
    onScanCode(code);
  }

  return (
    <>
      <Button variant="tonal" icon="qr-code-outline" label={t("inviteScanner:scan")} onPress={openScanner} />
      {isPermissionDenied && (
        <Notice
          tone="warning"
          message={t("inviteScanner:permissionDenied")}
          actionLabel={t("inviteScanner:openSettings")}
          onAction={() => getAdapters().appSettings.openAppSettings()}
        />
      )}
      {isScanning && <InviteScannerSheet onScanCode={handleScanCode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
