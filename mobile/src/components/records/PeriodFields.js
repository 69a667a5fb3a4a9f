import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getJapanToday } from "../../utils/dates";
import { buildPeriodPresets } from "../../utils/periods";
import DateField from "../form/DateField";
import Chip from "../ui/Chip";
import Row from "../ui/Row";

/** The `dateFrom` and `dateTo` fields, below presets that fill both. */
export default function PeriodFields() {
  const { t } = useTranslation();
  const { reset } = useFormContext();
  const values = useWatch();

  return (
    <>
      <Row role="radiogroup" gap="sm" isWrapping>
        {Object.entries(buildPeriodPresets(getJapanToday())).map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`recordsOffice:period.${name}`)}
            isSelected={preset.dateFrom === values.dateFrom && preset.dateTo === values.dateTo}
            onPress={() => reset({ ...values, ...preset })}
          />
        ))}
      </Row>
      <DateField name="dateFrom" label={t("recordsOffice:period.dateFrom")} />
      <DateField name="dateTo" label={t("recordsOffice:period.dateTo")} />
    </>
  );
}
