import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { colors, spacing } from "../../constants/theme";
import TabButton from "./TabButton";
import Typography from "./Typography";

/** Underlined tabs inside a screen. The selected tab scrolls into view. */
export default function TabStrip({ options, value, onChange }) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - 100), animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function renderTab(option) {
    const isSelected = option.value === value;
    const recordOffset = ({ nativeEvent: { layout } }) =>
      setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }));
    return (
      <TabButton
        key={option.value}
        isSelected={isSelected}
        onLayout={recordOffset}
        onPress={() => onChange(option.value)}
        style={[styles.tab, isSelected && styles.selected]}
      >
        <Typography variant={isSelected ? "label" : "body"} color={isSelected ? "primary" : "textSecondary"}>
          {option.label}
        </Typography>
      </TabButton>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(renderTab)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  tab: {
    minWidth: 48,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.primary },
});
