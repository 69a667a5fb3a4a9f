import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../constants/theme";

import Icon from "./Icon";
import Typography from "./Typography";

/** A status, shown as an icon and a word so that it does not depend on colour. */
export default function Tag({ label, icon, tone = "info" }) {
  const { color, fill } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        <Icon name={icon} size={14} color={color} />
        <Typography variant="badge" color={color}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at its content width in a column, without changing its alignment in a row.
  container: { alignItems: "flex-start", maxWidth: "100%" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
});
