import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "../../hooks/useFeedback";
import { useRequestForm } from "../../hooks/useRequestForm";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Notice from "../ui/Notice";

export default function EmailCodeForm({ message, submitLabel, onSubmit, onResend, onChangeEmail }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schemaName: "EmailSignInRequest",
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSubmit(code),
  });

  async function resendCode() {
    await onResend();
    showToast(t("auth:code.resent"));
  }

  return (
    <FormProvider {...form}>
      <Notice icon="mail" message={message} />
      <TextField
        name="code"
        label={t("auth:code.label")}
        icon="keypad-outline"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
      <ButtonRow>
        <Button variant="text" label={t("auth:code.resend")} onPress={resendCode} />
        <Button variant="text" label={t("auth:code.changeEmail")} onPress={onChangeEmail} />
      </ButtonRow>
    </FormProvider>
  );
}
