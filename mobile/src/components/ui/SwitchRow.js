import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import Icon from "./Icon";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

/** A setting that applies at once. The whole row is the control; the switch only shows its state. */
export default function SwitchRow({ label, description, isOn, onChange }) {
  const minHeight = useScale().touchTarget;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      hasHaptics
      onPress={() => onChange(!isOn)}
      style={[styles.row, { minHeight }]}
    >
      <TitleBlock title={label} subtitle={description} titleVariant="label" />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb}>{isOn && <Icon name="checkmark" size={16} color="primary" />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
