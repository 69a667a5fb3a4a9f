import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";

import Touchable from "./Touchable";
import Typography from "./Typography";

/** Counts side by side in a HeroPanel. Each metric is `{label, value, color?, onPress?}`. */
export default function HeroMetrics({ metrics }) {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container key={label} onPress={onPress} style={[styles.metric, index > 0 && styles.divider]}>
            <Typography
              variant="hero"
              color={value && color ? color : "onPrimary"}
              maxFontSizeMultiplier={1.3}
            >
              {value ?? "–"}
            </Typography>
            <Typography variant="secondary" color="onPrimaryMuted" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </Typography>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -spacing.sm },
  metric: { flex: 1, alignItems: "center", paddingHorizontal: 2 },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.lightOverlay },
});
