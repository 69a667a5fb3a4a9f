import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";

import Typography from "./Typography";

const MAX_DISPLAYED_COUNT = 99;

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Typography variant="badge" color="onPrimary" language="en" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.solidRed,
  },
});
