import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import EmailField from "../../components/form/EmailField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import InviteCodeCard from "../../components/invites/InviteCodeCard";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import OrganisationPickerField from "../../components/organisations/OrganisationPickerField";
import Button from "../../components/ui/Button";
import NeedsConnection from "../../components/ui/NeedsConnection";
import Notice from "../../components/ui/Notice";
import { useIsOnline } from "../../hooks/useConnection";
import { createInvite } from "../../hooks/useInvites";
import { useRequestForm } from "../../hooks/useRequestForm";
import { LANGUAGE_ENDONYMS } from "../../i18n/languages";

const ROLES = ["staff", "supporter", "admin"];
const INVITE_LANGUAGES = ["ja", "en"];

/** Optional route params: the initial `role` and `orgId`. */
export default function InviteFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [result, setResult] = useState(null);
  const form = useRequestForm({
    schemaName: "InviteCreate",
    defaultValues: {
      role: "staff",
      orgId: null,
      displayName: "",
      email: "",
      language: "ja",
      ...route.params,
    },
    getRequiredFields: (values) => (values.role === "staff" ? ["orgId"] : []),
    onSubmit: async (values) => setResult({ ...values, invite: await createInvite(values) }),
  });
  const role = useWatch({ control: form.control, name: "role" });

  if (result) {
    return (
      <Screen
        title={t("workersOffice:invite.title")}
        eyebrow={result.displayName}
        footer={<Button variant="outline" label={t("common:done")} onPress={navigation.goBack} />}
      >
        <ScrollBody>
          <InviteCodeCard invite={result.invite} language={result.language} />
          {result.email && (
            <Notice icon="mail" message={t("adminOffice:invites.mailedTo", { email: result.email })} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t("adminOffice:invites.add")}
      audience={t("adminOffice:invites.audience")}
      submitLabel={t("workersOffice:invite.create")}
    >
      {!isOnline && <NeedsConnection isInline />}
      <ChoiceField
        name="role"
        label={t("adminOffice:invites.role")}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      />
      <Notice message={t(`adminOffice:invites.roleNotes.${role}`)} />
      {role === "staff" && <OrganisationPickerField name="orgId" />}
      <TextField
        name="displayName"
        label={t("workersOffice:fields.displayName")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField isOptional hint={t("adminOffice:invites.emailHint")} />
      <ChoiceField
        name="language"
        label={t("common:language")}
        options={INVITE_LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }))}
      />
    </FormScreen>
  );
}
