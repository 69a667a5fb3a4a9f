import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Resolves to whether the camera may be used. */
export const requestScannerPermission = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** Fills its parent. `onScan(text)` is called repeatedly while a code is in view. */
export function QrScannerView({ onScan, onError }) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
