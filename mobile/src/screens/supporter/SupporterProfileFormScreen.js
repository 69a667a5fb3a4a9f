import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { updateSupporter, useSupporter } from "../../hooks/useSupporters";
import { LANGUAGES } from "../../i18n/languages";

const SPOKEN_LANGUAGES = LANGUAGES.filter((language) => language !== "ja-x-easy");

function SupporterProfileForm({ currentSupporter }) {
  const { t } = useTranslation();
  const supporter = useSnapshot(currentSupporter);
  const form = useRecordForm({
    schemaName: "SupporterUpdate",
    defaultValues: { area: supporter.area, languages: supporter.languages },
    getRequiredFields: () => ["area"],
    onSave: (values, formContext) => updateSupporter(supporter, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("supportersOffice:profile.title")}
      audience={t("supportersOffice:profile.audience")}
    >
      <TextField
        name="area"
        icon="location-outline"
        label={t("supportersOffice:profile.area")}
        hint={t("supportersOffice:profile.areaHint")}
      />
      <ChoiceField
        name="languages"
        isMultiple
        label={t("supportersOffice:profile.languages")}
        hint={t("supportersOffice:profile.languagesHint")}
        options={SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
      />
    </FormScreen>
  );
}

export default function SupporterProfileFormScreen() {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useSupporter(useCurrentUser().id)}
      title={t("supportersOffice:profile.title")}
    >
      {(supporter) => <SupporterProfileForm currentSupporter={supporter} />}
    </QueryGate>
  );
}
