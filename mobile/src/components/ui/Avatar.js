import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import Typography from "./Typography";

export default function Avatar({ name, size = 46, isOnPrimary }) {
  const [initial = ""] = name;
  const backgroundColor = isOnPrimary ? colors.lightOverlay : colors.primaryContainer;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Typography
        variant={size > 60 ? "hero" : "section"}
        color={isOnPrimary ? "onPrimary" : "primary"}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
