import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { useScrollToSelection } from "../../hooks/useScrollToSelection";

import Icon from "./Icon";
import TabButton from "./TabButton";
import Typography from "./Typography";

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Underlined tabs inside a screen. The selected tab scrolls into view, and a chevron marks further tabs. */
export default function TabStrip({ options, value, onChange }) {
  const { scrollViewRef, recordOptionLayout } = useScrollToSelection(value);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasTrailingOverflow = contentWidth - viewportWidth - scrollOffset > spacing.gutter;

  function renderTab(option) {
    const isSelected = option.value === value;

    return (
      <TabButton
        key={option.value}
        isSelected={isSelected}
        onLayout={(event) => recordOptionLayout(option.value, event)}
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
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}
      >
        {options.map(renderTab)}
      </ScrollView>
      {hasTrailingOverflow && (
        <View style={styles.overflowIndicator}>
          <Icon name="chevron-forward" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: -spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  overflowIndicator: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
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
