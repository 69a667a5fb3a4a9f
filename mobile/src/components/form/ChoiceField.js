import xor from "lodash/xor";

import { useField } from "../../hooks/useField";
import Chip from "../ui/Chip";
import Row from "../ui/Row";

import Field from "./Field";

/** A few `{value, label, icon?}` options as chips. With `isMultiple`, the field's value is a list. */
export default function ChoiceField({ name, options, isMultiple, ...fieldProps }) {
  const { value, onChange, focusRef, error } = useField(name);
  return (
    <Field {...fieldProps} error={error} focusRef={focusRef}>
      <Row role={isMultiple ? "group" : "radiogroup"} gap="sm" isWrapping>
        {options.map((option) => {
          const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
          return (
            <Chip
              key={String(option.value)}
              role={isMultiple ? "checkbox" : "radio"}
              isFormInput
              label={option.label}
              icon={isMultiple && isSelected ? "checkmark" : option.icon}
              isSelected={isSelected}
              onPress={() => onChange(isMultiple ? xor(value, [option.value]) : option.value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
