import { useFormState } from "react-hook-form";

import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Submits `form`, below any rejection that concerns no single field. */
export default function SubmitButton({ form, ...buttonProps }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
