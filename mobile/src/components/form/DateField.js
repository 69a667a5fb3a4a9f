import { useTranslation } from "react-i18next";

import { getAdapters } from "../../adapters/registry";
import { useField } from "../../hooks/useField";
import IconButton from "../ui/IconButton";
import InputBox from "../ui/InputBox";

import Field from "./Field";

/** The value is YYYY-MM-DD, or HH:mm with `mode` "time", or null. */
export default function DateField({ name, label, mode = "date", isOptional, hint }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);
  const { DateTimeInput } = getAdapters().datePicker;
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error} focusRef={focusRef}>
      <InputBox isInvalid={Boolean(error)}>
        <DateTimeInput mode={mode} label={label} value={value} onChange={onChange} />
        {isOptional && value ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t("common:clear")}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputBox>
    </Field>
  );
}
