import { useField } from "../../hooks/useField";
import Chip from "../ui/Chip";
import Row from "../ui/Row";
import TextBox from "../ui/TextBox";

import Field from "./Field";

const MAX_SUGGESTION_COUNT = 6;

/** `suggestions` are offered as chips that fill the field. Other props go to the TextInput. */
export default function TextField({ name, label, hint, isOptional, suggestions = [], ...inputProps }) {
  const { value, onChange, focusRef, error } = useField(name);
  const text = String(value ?? "");
  const matchingSuggestions = suggestions
    .filter((suggestion) => suggestion !== text && suggestion.toLowerCase().includes(text.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error}>
      <TextBox
        ref={focusRef}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={text}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {matchingSuggestions.length > 0 && (
        <Row gap="sm" isWrapping>
          {matchingSuggestions.map((suggestion) => (
            <Chip key={suggestion} role="button" label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </Row>
      )}
    </Field>
  );
}
