import { StyleSheet } from "react-native";

import { colors, radii } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  outline: {
    color: colors.text,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { color: colors.onPrimary, backgroundColor: colors.primary },
  onPrimary: { color: colors.onPrimary, backgroundColor: colors.lightOverlay, borderRadius: radii.round },
  plain: { color: colors.textSecondary },
};

/** `label` is read by screen readers. */
export default function IconButton({
  icon,
  label,
  variant = "outline",
  badgeCount,
  disabled,
  ...touchableProps
}) {
  const { color, ...variantStyle } = VARIANTS[variant];
  const { touchTarget } = useScale();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { width: touchTarget, height: touchTarget },
        variantStyle,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
  disabled: { opacity: 0.45 },
  badge: { position: "absolute", top: -4, right: -4 },
});
