import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";

/** A proportional bar that repeats counts given in text. Each segment is `{value, color}`. */
export default function SegmentedBar({ segments }) {
  return (
    <View aria-hidden style={styles.track}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flex: value, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: 2, height: 10, overflow: "hidden", borderRadius: radii.round },
});
