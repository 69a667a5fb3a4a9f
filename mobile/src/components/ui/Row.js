import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

/** Lays children out horizontally. `isSpread` pushes them to both ends and wraps when they do not fit. */
export default function Row({ gap = "md", isSpread, isWrapping, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        (isSpread || isWrapping) && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap", rowGap: spacing.sm },
  spread: { justifyContent: "space-between" },
});
