import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import { updateAccount } from "../../hooks/useAccount";
import { useProfile } from "../../hooks/useProfile";
import { useRecordForm } from "../../hooks/useRecordForm";

export default function ProfileFormScreen() {
  const { t } = useTranslation();
  const user = useProfile();
  const form = useRecordForm({
    schemaName: "AccountUpdate",
    defaultValues: { displayName: user.displayName, phone: user.phone },
    getRequiredFields: () => ["displayName"],
    onSave: (values, formContext) => updateAccount(user, values, formContext),
  });
  return (
    <FormScreen form={form} title={t("profile:contactDetails")} audience={t("profile:audience")}>
      <TextField
        name="displayName"
        label={t("profile:name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="phone"
        isOptional
        label={t("common:phone")}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
