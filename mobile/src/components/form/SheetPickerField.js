import { useState } from "react";

import InputBox from "../ui/InputBox";

import Field from "./Field";
import PickerTrigger from "./PickerTrigger";

/** A field that shows `text` and, once pressed, the sheet that `renderSheet(closeSheet)` returns. */
export default function SheetPickerField({ label, text, error, renderSheet, ...fieldProps }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Field {...fieldProps} label={label} error={error}>
      <InputBox isInvalid={Boolean(error)}>
        <PickerTrigger label={label} text={text} onPress={() => setIsSheetVisible(true)} />
      </InputBox>
      {isSheetVisible && renderSheet(() => setIsSheetVisible(false))}
    </Field>
  );
}
