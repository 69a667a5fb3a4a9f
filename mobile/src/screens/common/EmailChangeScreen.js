import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import EmailCodeForm from "../../components/auth/EmailCodeForm";
import EmailField from "../../components/form/EmailField";
import FormScreen from "../../components/form/FormScreen";
import Screen from "../../components/layout/Screen";
import { pageContentStyle } from "../../constants/layout";
import { showToast } from "../../hooks/useFeedback";
import { changeEmail, requestEmailChange } from "../../hooks/useProfile";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useCurrentUser } from "../../hooks/useSession";

const SUBMIT_BUTTON_CLEARANCE = 100;

/** Asks for the new address, then for the code that was mailed to it. */
export default function EmailChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const { unconfirmedEmail } = useCurrentUser();
  const [recipient, setRecipient] = useState(null);
  const form = useRequestForm({
    schemaName: "EmailCodeRequest",
    defaultValues: { email: unconfirmedEmail ?? "" },
    async onSubmit({ email }) {
      await requestEmailChange(email);
      setRecipient(email);
    },
  });

  async function submitCode(code) {
    await changeEmail(recipient, code);
    showToast(t("common:saved"));
    navigation.goBack();
  }

  if (recipient) {
    return (
      <Screen title={t("common:email")}>
        <KeyboardAwareScrollView
          bottomOffset={SUBMIT_BUTTON_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageContentStyle}
        >
          <EmailCodeForm
            message={t("profile:email.codeSent", { email: recipient })}
            submitLabel={t("common:save")}
            onSubmit={submitCode}
            onResend={() => requestEmailChange(recipient)}
            onChangeEmail={() => setRecipient(null)}
          />
        </KeyboardAwareScrollView>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t("common:email")}
      audience={t("profile:audience")}
      submitLabel={t("auth:sendCode")}
    >
      <EmailField
        placeholder={t("auth:emailPlaceholder")}
        hint={t("auth:emailHint")}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
