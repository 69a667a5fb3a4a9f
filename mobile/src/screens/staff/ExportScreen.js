import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import ConnectionGate from "../../components/layout/ConnectionGate";
import PeriodFields from "../../components/records/PeriodFields";
import ExportContents from "../../components/rosters/ExportContents";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { exportWorkbook } from "../../hooks/useExports";
import { useRequestForm } from "../../hooks/useRequestForm";
import { addDaysToDate, getJapanToday } from "../../utils/dates";
import { buildPeriodPresets, getFiscalYear, validatePeriod } from "../../utils/periods";

const SHEET_NAMES_BY_KIND = {
  records: ["workers", "tasks", "meetings", "consultations", "deadlines"],
  annual: ["annual"],
};
const FISCAL_YEAR_OPTION_COUNT = 3;
// For this long after a fiscal year ends, its notification is the one that staff are preparing.
const ANNUAL_FILING_SEASON_DAYS = 183;

export default function ExportScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState("records");
  const currentYear = getFiscalYear(getJapanToday());
  const isAnnual = kind === "annual";
  const form = useRequestForm({
    defaultValues: {
      ...buildPeriodPresets(getJapanToday()).currentYear,
      fiscalYear: getFiscalYear(addDaysToDate(getJapanToday(), -ANNUAL_FILING_SEASON_DAYS)),
    },
    getRequiredFields: () => (isAnnual ? [] : ["dateFrom", "dateTo"]),
    validate: isAnnual ? undefined : validatePeriod,
    onSubmit: ({ fiscalYear, ...period }) =>
      isAnnual ? exportWorkbook("annual-notification", { fiscalYear }) : exportWorkbook("records", period),
  });

  const yearOptions = Array.from({ length: FISCAL_YEAR_OPTION_COUNT }, (_item, index) => {
    const year = currentYear - index;
    return { value: year, label: t("exportsOffice:fiscalYearOption", { year, nextYear: year + 1 }) };
  });
  const title = t("exportsOffice:title");
  return (
    <ConnectionGate title={title}>
      <FormScreen
        form={form}
        title={title}
        audience={t("exportsOffice:audience")}
        submitLabel={t("exportsOffice:export")}
      >
        <SegmentedControl
          options={Object.keys(SHEET_NAMES_BY_KIND).map((value) => ({
            value,
            label: t(`exportsOffice:kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {isAnnual ? (
          <ChoiceField name="fiscalYear" label={t("exportsOffice:fiscalYear")} options={yearOptions} />
        ) : (
          <PeriodFields />
        )}
        <ExportContents sheetNames={SHEET_NAMES_BY_KIND[kind]} />
      </FormScreen>
    </ConnectionGate>
  );
}
