import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { colors, spacing, typography } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import InputBox from "./InputBox";

/** An outlined TextInput. Inside a form, use TextField. */
export default function TextBox({ icon, isInvalid, trailing, style, inputStyle, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = typography.body.fontSize + useScale().fontSizeIncrease;
  return (
    <InputBox
      icon={icon}
      isInvalid={isInvalid}
      isFocused={isFocused}
      isReadOnly={inputProps.readOnly}
      style={style}
    >
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.placeholder}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontSize }, inputProps.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    fontWeight: typography.body.fontWeight,
    // InputBox draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 116, maxHeight: 240, textAlignVertical: "top" },
});
