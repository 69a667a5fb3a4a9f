import { useField } from "../../hooks/useField";
import CheckboxRow from "../ui/CheckboxRow";
import RowGroup from "../ui/RowGroup";

import Field from "./Field";

export default function CheckboxField({ name, label, description }) {
  const { value, onChange, focusRef, error } = useField(name);
  return (
    <Field error={error} focusRef={focusRef}>
      <RowGroup>
        <CheckboxRow label={label} description={description} isChecked={value} onChange={onChange} />
      </RowGroup>
    </Field>
  );
}
