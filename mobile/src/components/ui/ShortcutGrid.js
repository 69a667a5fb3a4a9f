import chunk from "lodash/chunk";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

import Card from "./Card";
import IconTile from "./IconTile";
import Typography from "./Typography";

const SINGLE_LINE_TILE_COUNT = 4;

/** Tiles that open other screens, wrapped in pairs. Each shortcut is `{label, icon, tone, onPress}`. */
export default function ShortcutGrid({ shortcuts }) {
  // Tiles on one line are as wide as their labels need. Stacked pairs have equal columns.
  const [isWrapped, setIsWrapped] = useState(false);
  const isStacked = isWrapped || shortcuts.length !== SINGLE_LINE_TILE_COUNT;
  const detectWrap = ({ nativeEvent }) => nativeEvent.layout.y > 0 && setIsWrapped(true);

  const renderTile = ({ label, icon, tone, onPress }) => (
    <Card key={label} onPress={onPress} style={[styles.tile, isStacked && styles.equalWidth]}>
      <IconTile icon={icon} tone={tone} />
      <Typography variant={isStacked ? "label" : "badge"} isCentered>
        {label}
      </Typography>
    </Card>
  );

  return (
    <View style={styles.grid}>
      {chunk(shortcuts, 2).map((pair) => (
        <View key={pair[0].label} onLayout={detectWrap} style={[styles.pair, isStacked && styles.fullWidth]}>
          {pair.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  pair: { flexDirection: "row", flexGrow: 1, gap: spacing.sm, maxWidth: "100%" },
  fullWidth: { width: "100%" },
  equalWidth: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
