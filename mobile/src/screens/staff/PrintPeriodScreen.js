import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import Chip from "../../components/ui/Chip";
import Row from "../../components/ui/Row";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useWorker } from "../../hooks/useWorkers";
import { getJapanToday } from "../../utils/dates";
import { buildPeriodPresets } from "../../utils/printPeriods";
import { joinDetails } from "../../utils/text";

/** Route params: `workerId` for that worker's support ledger, or none for the consultation log. */
export default function PrintPeriodScreen({ route, navigation }) {
  const { t } = useTranslation();
  const workerId = route.params?.workerId;
  const worker = useWorker(workerId).data;
  const presets = buildPeriodPresets(getJapanToday());
  const title = t(workerId ? "recordsOffice:documents.ledger" : "recordsOffice:documents.consultationLog");
  const path = workerId ? `/workers/${workerId}/ledger` : "/consultation-log";
  const form = useRequestForm({
    defaultValues: presets.currentYear,
    getRequiredFields: () => ["dateFrom", "dateTo"],
    validate: ({ dateFrom, dateTo }) => ({ dateTo: dateTo < dateFrom && t("recordsOffice:period.reversed") }),
    onSubmit: ({ dateFrom, dateTo }) =>
      navigation.navigate("PrintPreview", {
        path: `${path}?dateFrom=${dateFrom}&dateTo=${dateTo}`,
        title: joinDetails(title, worker?.caseNumber),
      }),
  });
  const period = useWatch({ control: form.control });

  return (
    <FormScreen
      form={form}
      title={title}
      eyebrow={worker?.displayName}
      submitLabel={t("recordsOffice:period.preview")}
      audience={t("recordsOffice:period.confidential")}
    >
      <Row gap="sm" isWrapping>
        {Object.entries(presets).map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`recordsOffice:period.${name}`)}
            isSelected={preset.dateFrom === period.dateFrom && preset.dateTo === period.dateTo}
            onPress={() => form.reset(preset)}
          />
        ))}
      </Row>
      <DateField name="dateFrom" label={t("recordsOffice:period.dateFrom")} />
      <DateField name="dateTo" label={t("recordsOffice:period.dateTo")} />
    </FormScreen>
  );
}
