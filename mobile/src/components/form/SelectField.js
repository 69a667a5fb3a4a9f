import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { colors, spacing, typography } from "../../constants/theme";
import { useField } from "../../hooks/useField";
import Button from "../ui/Button";
import InputBox from "../ui/InputBox";
import Sheet from "../ui/Sheet";

import Field from "./Field";
import PickerTrigger from "./PickerTrigger";

/** The platform's picker for `{value, label}` options. The empty choice has the value "". */
export default function SelectField({ name, label, options, onSelect, ...fieldProps }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedValue = value ?? "";
  const selectedOption = options.find((option) => option.value === selectedValue);
  const pickerOptions = selectedOption
    ? options
    : [{ value: selectedValue, label: t("common:choose") }, ...options];
  // The iOS picker is a tall wheel, so it opens in a sheet; Android's is a dropdown.
  const isWheel = Platform.OS === "ios";

  function selectValue(newValue) {
    onChange(newValue);
    onSelect?.(newValue);
  }

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedValue}
      onValueChange={selectValue}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {pickerOptions.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps} label={label} error={error} focusRef={focusRef}>
      <InputBox isInvalid={Boolean(error)}>
        {isWheel ? (
          <PickerTrigger label={label} text={selectedOption?.label} onPress={() => setIsSheetVisible(true)} />
        ) : (
          picker
        )}
      </InputBox>
      {isSheetVisible && (
        <Sheet isVisible title={label} onClose={() => setIsSheetVisible(false)}>
          {picker}
          <Button label={t("common:done")} onPress={() => setIsSheetVisible(false)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    ...typography.body,
    fontFamily: "System",
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: "transparent",
  },
  wheelItem: { color: colors.text },
});
