import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

/** Buttons side by side, which stack when their labels do not fit. `isStackReversed` puts the last one on top. */
export default function ButtonRow({ isStackReversed, children }) {
  return (
    <View style={[styles.row, isStackReversed && styles.reversed]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  reversed: { flexWrap: "wrap-reverse" },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
