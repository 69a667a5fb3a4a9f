import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useSecondLanguage } from "../../hooks/useSecondLanguage";
import Typography from "../ui/Typography";

/** The text at `textKey`, over its translation into `language` where that differs. */
export default function BilingualText({ textKey, language, prefix = "", variant = "cardTitle" }) {
  const { t } = useTranslation();
  const secondText = useSecondLanguage(language)(textKey);
  return (
    <View style={styles.lines}>
      <Typography variant={variant}>{prefix + t(textKey)}</Typography>
      {secondText && (
        <Typography color="textSecondary" language={language}>
          {secondText}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1, gap: spacing.xs } });
