import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Card from "./Card";
import IconTile from "./IconTile";
import Typography from "./Typography";

/** Tiles that open other screens. Each shortcut is `{label, icon, tone, onPress}`. */
export default function ShortcutGrid({ shortcuts }) {
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Card key={label} onPress={onPress} style={[styles.tile, shortcuts.length <= 2 && styles.equalWidth]}>
          <IconTile icon={icon} tone={tone} />
          <Typography variant={shortcuts.length > 2 ? "badge" : "label"} isCentered>
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  equalWidth: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    maxWidth: "100%",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
