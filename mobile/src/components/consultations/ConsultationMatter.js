import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { listStatementTexts } from "../../utils/consultations";
import Typography from "../ui/Typography";

/** The chosen statements in the reader's language, then the message as it was written. */
export default function ConsultationMatter({ topic, statementKeys, message, messageLineCount }) {
  return (
    <View style={styles.matter}>
      {listStatementTexts(topic, statementKeys).map((text) => (
        <Typography key={text} variant="label">
          {text}
        </Typography>
      ))}
      {message ? (
        <Typography selectable={!messageLineCount} numberOfLines={messageLineCount}>
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  matter: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
