import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";

import Card from "./Card";

/** A card of rows with a divider between them. */
export default function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
