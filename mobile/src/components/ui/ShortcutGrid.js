import chunk from "lodash/chunk";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Card from "./Card";
import IconTile from "./IconTile";
import Typography from "./Typography";

/** Tiles that open other screens, wrapped in pairs. Each shortcut is `{label, icon, tone, onPress}`. */
export default function ShortcutGrid({ shortcuts }) {
  const isSinglePair = shortcuts.length <= 2;

  const renderTile = ({ label, icon, tone, onPress }) => (
    <Card key={label} onPress={onPress} style={[styles.tile, isSinglePair && styles.equalWidth]}>
      <IconTile icon={icon} tone={tone} />
      <Typography variant={isSinglePair ? "label" : "badge"} isCentered>
        {label}
      </Typography>
    </Card>
  );

  return (
    <View style={styles.grid}>
      {chunk(shortcuts, 2).map((pair) => (
        <View key={pair[0].label} style={styles.pair}>
          {pair.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  pair: { flexDirection: "row", flexGrow: 1, gap: spacing.sm, maxWidth: "100%" },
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
