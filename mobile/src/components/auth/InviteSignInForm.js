import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestForm } from "../../hooks/useRequestForm";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";

import InviteScanButton from "./InviteScanButton";

export default function InviteSignInForm({ onSubmitCode }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schemaName: "InviteSignInRequest",
    defaultValues: { code: "" },
    onSubmit: onSubmitCode,
  });

  function submitScannedCode(code) {
    form.setValue("code", code);
    form.submit();
  }

  return (
    <FormProvider {...form}>
      <InviteScanButton onScanCode={submitScannedCode} />
      <TextField
        name="code"
        label={t("auth:methods.invite")}
        hint={t("auth:inviteHint")}
        icon="key-outline"
        placeholder={t("auth:invitePlaceholder")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("auth:signIn")} />
    </FormProvider>
  );
}
