import { Dimensions, StyleSheet } from "react-native";

const fontScale = window.OTONARI_FONT_SCALE;

// react-native-web resets the fontScale that PixelRatio reads to 1 on each resize.
function applyWindowFontScale() {
  Dimensions.get("window").fontScale = fontScale;
}

if (fontScale) {
  applyWindowFontScale();
  Dimensions.addEventListener("change", applyWindowFontScale);
}

/** Applies `window.OTONARI_FONT_SCALE` as a phone applies its text size setting. A browser has no such setting. */
export default function withFontScale(Component) {
  if (!fontScale) return Component;

  return function ScaledComponent({ allowFontScaling = true, maxFontSizeMultiplier, style, ...props }) {
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaledStyle = {
      fontSize: fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };
    return <Component {...props} style={[style, scaledStyle]} />;
  };
}
