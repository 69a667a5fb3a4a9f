import pick from "lodash/pick";
import { useTranslation } from "react-i18next";

import CheckboxField from "../../components/form/CheckboxField";
import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import SectionHeading from "../../components/ui/SectionHeading";
import { combineQueries } from "../../hooks/useCachedQuery";
import { updateHousing, useHousing } from "../../hooks/useHousing";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useWorker } from "../../hooks/useWorkers";

const HOUSING_TYPES = ["company", "rented_guarantor", "other"];
const INPUT_MODES = {
  occupantCount: "numeric",
  livingAreaM2: "decimal",
  bedroomAreaM2: "decimal",
  monthlyRentYen: "numeric",
  monthlyChargeYen: "numeric",
};
const FIELD_NAMES = ["type", "address", "movedInOn", ...Object.keys(INPUT_MODES), "isFormerInternHousing"];

function HousingForm({ worker, currentHousing }) {
  const { t } = useTranslation();
  const housing = useSnapshot(currentHousing);
  const form = useRecordForm({
    schemaName: "HousingUpdate",
    defaultValues: pick(housing, FIELD_NAMES),
    getRequiredFields: () => ["type"],
    onSave: (values, formContext) => updateHousing(worker, housing, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("housing:home")}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
    >
      <ChoiceField
        name="type"
        label={t("housingOffice:type")}
        options={HOUSING_TYPES.map((value) => ({ value, label: t(`housing:types.${value}`) }))}
      />
      <TextField name="address" isOptional label={t("housing:fields.address")} />
      <DateField
        name="movedInOn"
        isOptional
        label={t("housing:fields.movedInOn")}
        hint={t("housingOffice:hints.movedInOn")}
      />
      <SectionHeading title={t("housingOffice:standards")} />
      {Object.entries(INPUT_MODES).map(([name, inputMode]) => (
        <TextField
          key={name}
          name={name}
          isOptional
          inputMode={inputMode}
          label={t(`housing:fields.${name}`)}
          hint={t(`housingOffice:hints.${name}`)}
        />
      ))}
      <CheckboxField
        name="isFormerInternHousing"
        label={t("housingOffice:formerIntern")}
        description={t("housingOffice:hints.isFormerInternHousing")}
      />
    </FormScreen>
  );
}

export default function HousingFormScreen({ route }) {
  const { t } = useTranslation();
  const { workerId } = route.params;
  const query = combineQueries([useWorker(workerId), useHousing(workerId)], (worker, housing) => ({
    worker,
    housing,
  }));
  return (
    <QueryGate skeletonShape="form" query={query} title={t("housing:home")}>
      {({ worker, housing }) => <HousingForm worker={worker} currentHousing={housing} />}
    </QueryGate>
  );
}
