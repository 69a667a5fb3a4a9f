import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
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
  cell: { flexGrow: 1, maxWidth: "100%" },
});
