import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import TabButton from "./TabButton";
import Typography from "./Typography";

export default function SegmentedControl({ options, value, onChange }) {
  const minHeight = useScale().touchTarget - spacing.xs;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TabButton
            key={option.value}
            isSelected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minHeight }, isSelected && styles.selected]}
          >
            <Typography
              variant="label"
              color={isSelected ? "primary" : "textSecondary"}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Typography>
          </TabButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  segment: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.surface },
});
