import { create as createQrCode } from "qrcode";
import Svg, { Path } from "react-native-svg";

import { colors } from "../../constants/theme";

const SIZE = 176;

/** One path for all dark modules, so that no seam is drawn between adjacent ones. */
function buildModulePath({ size, data }) {
  const buildSquare = (index) => `M${index % size} ${Math.floor(index / size)}h1v1h-1z`;
  return Array.from(data, (isDark, index) => (isDark ? buildSquare(index) : "")).join("");
}

export default function QrCode({ value }) {
  const { modules } = createQrCode(value);
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={buildModulePath(modules)} fill={colors.primaryDark} />
    </Svg>
  );
}
