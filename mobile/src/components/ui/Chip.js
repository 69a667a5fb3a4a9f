import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

const HIT_SLOP = 4;

/** `role` is "radio", "checkbox" or "button". `isFormInput` gives the chip the outline of an input. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = "radio",
  isFormInput,
  onLayout,
  onPress,
}) {
  const color = isSelected ? "onPrimary" : "textSecondary";
  const minHeight = useScale().touchTarget - 2 * HIT_SLOP;
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      hasHaptics
      onLayout={onLayout}
      onPress={onPress}
      style={[styles.chip, { minHeight }, isFormInput && styles.formInput, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.hero,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  formInput: { borderColor: colors.inputBorder },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
