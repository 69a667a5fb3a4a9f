import pick from "lodash/pick";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import { HOTLINE_TOPICS } from "../../components/guide/HotlineCard";
import QueryGate from "../../components/layout/QueryGate";
import { saveHotline, useHotline } from "../../hooks/useHotlines";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";

const DEFAULT_VALUES = { name: "", topic: "daily_life", phone: "", note: "", checkedOn: null };

function HotlineForm({ currentHotline }) {
  const { t } = useTranslation();
  const hotline = useSnapshot(currentHotline);
  const form = useRecordForm({
    schemaName: "HotlineCreate",
    defaultValues: { ...DEFAULT_VALUES, ...pick(hotline, Object.keys(DEFAULT_VALUES)) },
    onSave: (values, formContext) => saveHotline(hotline, values, formContext),
  });
  return (
    <FormScreen form={form} title={t("hotlinesOffice:formTitle")} audience={t("hotlinesOffice:audience")}>
      <TextField name="name" label={t("hotlinesOffice:name")} />
      <ChoiceField
        name="topic"
        label={t("hotlinesOffice:topic")}
        options={HOTLINE_TOPICS.map((value) => ({ value, label: t(`emergency:hotlines.topics.${value}`) }))}
      />
      <TextField name="phone" label={t("common:phone")} icon="call-outline" inputMode="tel" />
      <TextField name="note" isOptional label={t("hotlinesOffice:note")} />
      <DateField
        name="checkedOn"
        isOptional
        label={t("hotlinesOffice:checkedOn")}
        hint={t("hotlinesOffice:checkedOnHint")}
      />
    </FormScreen>
  );
}

export default function HotlineFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useHotline(route.params?.hotlineId)}
      title={t("hotlinesOffice:formTitle")}
    >
      {(hotline) => <HotlineForm currentHotline={hotline} />}
    </QueryGate>
  );
}
