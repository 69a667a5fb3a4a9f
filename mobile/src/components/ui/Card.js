import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";

import Touchable from "./Touchable";

export default function Card({ onPress, style, ...containerProps }) {
  if (onPress) return <Touchable {...containerProps} onPress={onPress} style={[styles.card, style]} />;
  return <View {...containerProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
