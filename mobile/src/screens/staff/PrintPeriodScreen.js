import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import ConnectionGate from "../../components/layout/ConnectionGate";
import PeriodFields from "../../components/records/PeriodFields";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useWorker } from "../../hooks/useWorkers";
import { getJapanToday } from "../../utils/dates";
import { buildPeriodPresets, validatePeriod } from "../../utils/periods";
import { joinDetails } from "../../utils/text";

/** Route params: `workerId` for that worker's support ledger, or none for the consultation log. */
export default function PrintPeriodScreen({ route, navigation }) {
  const { t } = useTranslation();
  const workerId = route.params?.workerId;
  const worker = useWorker(workerId).data;
  const title = t(workerId ? "recordsOffice:documents.ledger" : "recordsOffice:documents.consultationLog");
  const path = workerId ? `/workers/${workerId}/ledger` : "/consultation-log";
  const form = useRequestForm({
    defaultValues: buildPeriodPresets(getJapanToday()).currentYear,
    getRequiredFields: () => ["dateFrom", "dateTo"],
    validate: validatePeriod,
    onSubmit: ({ dateFrom, dateTo }) =>
      navigation.navigate("PrintPreview", {
        path: `${path}?dateFrom=${dateFrom}&dateTo=${dateTo}`,
        title: joinDetails(title, worker?.caseNumber),
      }),
  });

  return (
    <ConnectionGate title={title}>
      <FormScreen
        form={form}
        title={title}
        eyebrow={worker?.displayName}
        submitLabel={t("recordsOffice:period.preview")}
        audience={t("recordsOffice:period.confidential")}
      >
        <PeriodFields />
      </FormScreen>
    </ConnectionGate>
  );
}
