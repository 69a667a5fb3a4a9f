import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { colors, heroGradient, radii, shadows, spacing } from "../../constants/theme";

export default function HeroPanel({ children }) {
  return (
    <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.panel}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
});
