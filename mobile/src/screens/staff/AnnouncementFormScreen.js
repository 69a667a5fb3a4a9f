import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import Notice from "../../components/ui/Notice";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { createAnnouncement } from "../../hooks/useAnnouncements";
import { useRecordForm } from "../../hooks/useRecordForm";

const AUDIENCES = ["all", "assigned", "selected"];
const TEMPLATE_ICONS = {
  typhoon: "thunderstorm",
  earthquake: "pulse",
  heavy_rain: "rainy",
  heat: "sunny",
  snow: "snow",
  safety_check: "shield-checkmark",
};

export default function AnnouncementFormScreen() {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "AnnouncementCreate",
    defaultValues: { audience: "all", workers: [], templateKey: null, body: "" },
    getRequiredFields: ({ templateKey }) => (templateKey ? [] : ["body"]),
    validate: ({ audience, workers }) => ({
      workers: audience === "selected" && workers.length === 0 && t("domain:validation.missing"),
    }),
    onSave: createAnnouncement,
  });
  const [audience, templateKey] = form.watch(["audience", "templateKey"]);
  const templateOptions = [
    { value: null, label: t("chatOffice:form.noTemplate") },
    ...Object.entries(TEMPLATE_ICONS).map(([value, icon]) => ({
      value,
      icon,
      label: t(`chatOffice:templates.${value}`),
    })),
  ];
  return (
    <FormScreen
      form={form}
      title={t("chatOffice:newAnnouncement")}
      audience={t("chatOffice:form.visibility")}
      submitLabel={t("chat:send")}
    >
      <ChoiceField
        name="audience"
        label={t("chatOffice:form.audience")}
        options={AUDIENCES.map((value) => ({ value, label: t(`chatOffice:audiences.${value}`) }))}
      />
      {audience === "selected" && <WorkerPickerField name="workers" label={t("chatOffice:form.workers")} />}
      <ChoiceField
        name="templateKey"
        label={t("chatOffice:form.template")}
        hint={t("chatOffice:form.templateHint")}
        options={templateOptions}
      />
      {templateKey && <Notice icon="language" message={t(`domain:announcementTemplates.${templateKey}`)} />}
      <TextField
        name="body"
        multiline
        label={t("chat:message")}
        hint={t("chatOffice:form.bodyHint")}
        isOptional={Boolean(templateKey)}
      />
    </FormScreen>
  );
}
