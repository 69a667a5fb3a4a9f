import { useController } from "react-hook-form";

/** Connects a control to the field `name` of the enclosing form. */
export function useField(name) {
  const { field, fieldState } = useController({ name });
  return { value: field.value, onChange: field.onChange, focusRef: field.ref, error: fieldState.error };
}
