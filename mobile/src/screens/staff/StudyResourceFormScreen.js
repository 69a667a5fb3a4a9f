import pick from "lodash/pick";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { saveStudyResource, useStudyResource } from "../../hooks/useStudyResources";

const DEFAULT_VALUES = { kind: "class", title: "", schedule: "", place: "", url: null, notes: "" };

function StudyResourceForm({ currentResource }) {
  const { t } = useTranslation();
  const studyResource = useSnapshot(currentResource);
  const form = useRecordForm({
    schemaName: "StudyResourceCreate",
    defaultValues: studyResource ? pick(studyResource, Object.keys(DEFAULT_VALUES)) : DEFAULT_VALUES,
    getRequiredFields: ({ kind }) => (kind === "link" ? ["url"] : []),
    validate: ({ url }) => ({
      url: url && !/^https?:\/\/\S+$/i.test(url) && t("lessonsOffice:study.invalidUrl"),
    }),
    onSave: (values, formContext) => saveStudyResource(studyResource, values, formContext),
  });
  const isClass = useWatch({ control: form.control, name: "kind" }) === "class";

  return (
    <FormScreen
      form={form}
      title={t(studyResource ? "common:edit" : "lessonsOffice:study.add")}
      audience={t("lessonsOffice:study.audience")}
    >
      <ChoiceField
        name="kind"
        label={t("lessonsOffice:study.fields.kind")}
        options={["class", "link"].map((value) => ({ value, label: t(`lessons:study.kinds.${value}`) }))}
      />
      <TextField name="title" label={t("lessonsOffice:study.fields.title")} />
      {isClass && (
        <>
          <TextField
            name="schedule"
            isOptional
            icon="time-outline"
            label={t("lessonsOffice:study.fields.schedule")}
          />
          <TextField name="place" isOptional icon="location-outline" label={t("tasks:fields.place")} />
        </>
      )}
      <TextField
        name="url"
        isOptional={isClass}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={t("lessonsOffice:study.fields.url")}
      />
      <TextField name="notes" multiline isOptional label={t("lessonsOffice:fields.notes")} />
    </FormScreen>
  );
}

/** Route params: `studyResourceId` to edit a class or link. */
export default function StudyResourceFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useStudyResource(route.params?.studyResourceId)}
      title={t("common:edit")}
    >
      {(studyResource) => <StudyResourceForm currentResource={studyResource} />}
    </QueryGate>
  );
}
