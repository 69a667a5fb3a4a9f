import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { requestEmailCode } from "../../hooks/useAuth";
import { useRequestForm } from "../../hooks/useRequestForm";
import EmailField from "../form/EmailField";
import SubmitButton from "../form/SubmitButton";

import EmailCodeForm from "./EmailCodeForm";

/** Asks for an address, then for the code that was mailed to it. */
export default function EmailSignInForm({ onSubmitCode }) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState(null);
  const form = useRequestForm({
    schemaName: "EmailCodeRequest",
    defaultValues: { email: "" },
    async onSubmit({ email }) {
      await requestEmailCode(email);
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <EmailCodeForm
        message={t("auth:code.sent", { email: recipient })}
        submitLabel={t("auth:signIn")}
        onSubmit={(code) => onSubmitCode({ email: recipient, code })}
        onResend={() => requestEmailCode(recipient)}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <EmailField
        placeholder={t("auth:emailPlaceholder")}
        hint={t("auth:emailHint")}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("auth:sendCode")} />
    </FormProvider>
  );
}
