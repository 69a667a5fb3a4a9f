import { StyleSheet } from "react-native";

/** Applies `window.OTONARI_FONT_SCALE` as a phone applies its text size setting. A browser has no such setting. */
export default function withFontScale(Component) {
  const fontScale = window.OTONARI_FONT_SCALE;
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
