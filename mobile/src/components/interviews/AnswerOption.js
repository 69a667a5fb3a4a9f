import { StyleSheet } from "react-native";

import { colors, radii, scales, spacing, tones } from "../../constants/theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

/** One of an item's two answers. Selected, it takes the colours of `tone` and a filled `icon`. */
export default function AnswerOption({ label, icon, tone, isSelected, onPress }) {
  const { color, fill } = tones[tone];
  const contentColor = isSelected ? color : "textSecondary";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptics
      onPress={onPress}
      style={[styles.option, isSelected && { borderColor: color, backgroundColor: fill }]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={contentColor} />
      <Typography variant="label" color={contentColor}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: scales.regular.touchTarget,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
});
