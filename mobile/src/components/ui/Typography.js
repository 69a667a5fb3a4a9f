import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { colors, typography } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

const DEFAULT_LINE_HEIGHT_RATIO = 1.35;
// Burmese and Devanagari stack marks above and below the line.
const TALL_SCRIPTS = [
  { language: "my", pattern: /[\u1000-\u109f]/, lineHeightRatio: 1.9 },
  { language: "ne", pattern: /[\u0900-\u097f]/, lineHeightRatio: 1.6 },
];

/** The script of `text` takes precedence over `language`: staff read workers' messages in a Japanese interface. */
function getLineHeightRatio(text, language) {
  const script =
    (typeof text === "string" && TALL_SCRIPTS.find(({ pattern }) => pattern.test(text))) ||
    TALL_SCRIPTS.find((candidate) => candidate.language === language);
  return script?.lineHeightRatio ?? DEFAULT_LINE_HEIGHT_RATIO;
}

/**
 * `variant` is a key of `typography`. `color` is a key of `colors` or a tone's colour.
 * `language` is for text that is not in the interface language.
 */
export default function Typography({ variant = "body", color, isCentered, language, style, ...textProps }) {
  const { i18n } = useTranslation();
  const textLanguage = language ?? i18n.language;
  const fontSize = typography[variant].fontSize + useScale().fontSizeIncrease;
  const colorName = color ?? (variant === "secondary" ? "textSecondary" : "text");
  const textStyle = {
    fontSize,
    fontWeight: typography[variant].fontWeight,
    lineHeight: Math.round(fontSize * getLineHeightRatio(textProps.children, textLanguage)),
    color: colors[colorName] ?? colorName,
    textAlign: isCentered ? "center" : "left",
    flexShrink: 1,
  };
  // Without accessibilityLanguage, VoiceOver reads every text with the voice of the phone's language.
  return <Text accessibilityLanguage={textLanguage} {...textProps} style={[textStyle, style]} />;
}
