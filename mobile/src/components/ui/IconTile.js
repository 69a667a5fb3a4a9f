import { StyleSheet, View } from "react-native";

import { radii, tones } from "../../constants/theme";

import Icon from "./Icon";

export default function IconTile({ icon, tone = "info", size = 44, isRound }) {
  const { color, fill } = tones[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.round : radii.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
