import pick from "lodash/pick";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DateField from "../../components/form/DateField";
import EmailField from "../../components/form/EmailField";
import FormScreen from "../../components/form/FormScreen";
import SelectField from "../../components/form/SelectField";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import LateGuidanceNotice from "../../components/tasks/LateGuidanceNotice";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { createWorker, updateWorker, useEmployers, useWorker } from "../../hooks/useWorkers";
import { FALLBACK_LANGUAGE, LANGUAGES } from "../../i18n/languages";
import { LANGUAGE_BY_NATIONALITY, listCountryOptions } from "../../utils/countries";

const DEFAULT_VALUES = {
  displayName: "",
  nationality: "",
  language: "",
  email: null,
  phone: null,
  arrivalDate: null,
  residenceAppDate: null,
  importedLastMeetingDate: null,
  employerName: "",
  supervisorName: "",
};

function WorkerForm({ currentWorker }) {
  const { t } = useTranslation();
  const worker = useSnapshot(currentWorker);
  const user = useCurrentUser();
  const employerNames = useEmployers().data?.employerNames;
  const form = useRecordForm({
    schemaName: "WorkerCreate",
    defaultValues: {
      ...DEFAULT_VALUES,
      employerName: user.orgName,
      ...pick(worker, Object.keys(DEFAULT_VALUES)),
    },
    getRequiredFields: () => ["employerName"],
    onSave: (values, formContext) =>
      worker ? updateWorker(worker, values, formContext) : createWorker(values, formContext),
  });
  const residenceAppDate = useWatch({ control: form.control, name: "residenceAppDate" });
  const hasSignedIn = Boolean(worker?.firstSignedInAt);
  const isDeleted = worker?.isActive === false;

  function suggestLanguage(nationality) {
    if (!worker)
      form.setValue("language", LANGUAGE_BY_NATIONALITY[nationality] ?? FALLBACK_LANGUAGE, {
        shouldValidate: true,
      });
  }

  return (
    <FormScreen
      form={form}
      title={t(worker ? "workersOffice:form.editTitle" : "workersOffice:form.addTitle")}
      eyebrow={worker?.caseNumber ?? user.orgName}
      audience={t("workersOffice:form.audience")}
    >
      <TextField
        name="displayName"
        readOnly={isDeleted}
        label={t("workersOffice:fields.displayName")}
        hint={t("workersOffice:form.nameHint")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        name="nationality"
        label={t("workersOffice:fields.nationality")}
        options={listCountryOptions()}
        onSelect={suggestLanguage}
      />
      <SelectField
        name="language"
        label={t("common:language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
      />
      <DateField
        name="arrivalDate"
        isOptional
        label={t("workersOffice:fields.arrivalDate")}
        hint={t("workersOffice:form.arrivalHint")}
      />
      <EmailField
        isOptional
        readOnly={hasSignedIn}
        hint={t(hasSignedIn ? "workersOffice:form.emailLockedHint" : "workersOffice:form.emailHint")}
      />
      <TextField
        name="phone"
        readOnly={isDeleted}
        isOptional
        label={t("common:phone")}
        icon="call-outline"
        inputMode="tel"
      />
      <TextField
        name="employerName"
        label={t("workersOffice:fields.employerName")}
        suggestions={employerNames}
      />
      <TextField
        name="supervisorName"
        isOptional
        label={t("workersOffice:fields.supervisorName")}
        autoCapitalize="words"
      />
      <DateField
        name="residenceAppDate"
        isOptional
        label={t("workersOffice:fields.residenceAppDate")}
        hint={t("workersOffice:form.residenceAppHint")}
      />
      {worker && residenceAppDate && (
        <LateGuidanceNotice workerId={worker.id} residenceAppDate={residenceAppDate} />
      )}
      <DateField
        name="importedLastMeetingDate"
        isOptional
        label={t("workersOffice:fields.importedLastMeetingDate")}
        hint={t("workersOffice:form.lastMeetingHint")}
      />
    </FormScreen>
  );
}

export default function WorkerFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useWorker(route.params?.workerId)}
      title={t("workersOffice:form.editTitle")}
    >
      {(worker) => <WorkerForm currentWorker={worker} />}
    </QueryGate>
  );
}
