import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radii, spacing, tones } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

const VARIANTS = {
  primary: { color: colors.onPrimary, backgroundColor: colors.primary },
  success: { color: colors.onPrimary, backgroundColor: colors.solidGreen },
  danger: { color: colors.onPrimary, backgroundColor: colors.solidRed },
  tonal: { color: colors.primary, backgroundColor: colors.primaryContainer },
  dangerTonal: { color: colors.danger, backgroundColor: tones.danger.fill },
  outline: {
    color: colors.primary,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    paddingVertical: spacing.sm - 1,
  },
  onPrimary: { color: colors.primary, backgroundColor: colors.surface },
  overlay: { color: colors.onPrimary, backgroundColor: colors.lightOverlay },
  text: { color: colors.primary, paddingHorizontal: spacing.xs },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const { color, ...variantStyle } = VARIANTS[variant];
  const { touchTarget } = useScale();
  return (
    <Touchable
      {...touchableProps}
      hasHaptics
      disabled={disabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        { minHeight: touchTarget, minWidth: touchTarget },
        variantStyle,
        disabled && styles.disabled,
        style,
      ]}
    >
      {(isRunning) => (
        <>
          {isBusy || isRunning ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            icon && <Icon name={icon} color={color} />
          )}
          <Typography variant="label" color={color} isCentered>
            {label}
          </Typography>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.45 },
});
