import { radii, spacing } from "../../src/constants/theme";

export const requestScannerPermission = async () => true;

/** Stands in for the camera: text that is typed and confirmed with Enter counts as scanned. */
export function QrScannerView({ onScan }) {
  return (
    <input
      aria-label="Scanned text"
      placeholder="Type a code, then Enter"
      onKeyDown={(event) => event.key === "Enter" && onScan(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  position: "absolute",
  width: 150,
  padding: spacing.sm,
  border: 0,
  borderRadius: radii.tile,
};
