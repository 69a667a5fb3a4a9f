import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import Icon from "./Icon";

/** The outline shared by text inputs and pickers. */
export default function InputBox({ icon, isInvalid, isFocused, isReadOnly, style, children }) {
  const { touchTarget } = useScale();
  return (
    <View
      style={[
        styles.box,
        { minHeight: touchTarget },
        icon && styles.withIcon,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isReadOnly && styles.readOnly,
        style,
      ]}
    >
      {icon && <Icon name={icon} color="placeholder" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.solidRed, boxShadow: `0 0 0 1px ${colors.solidRed}` },
  readOnly: { backgroundColor: colors.surfaceMuted },
});
