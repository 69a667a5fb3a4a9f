import { useTranslation } from "react-i18next";

import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import QueryGate from "../../components/layout/QueryGate";
import Notice from "../../components/ui/Notice";
import { useRecordForm } from "../../hooks/useRecordForm";
import { confirmArrival } from "../../hooks/useWorkerLifecycle";
import { useWorker } from "../../hooks/useWorkers";
import { getJapanToday } from "../../utils/dates";
import { getFutureDateError } from "../../utils/formRules";
import { needsArrivalConfirmation } from "../../utils/workerLifecycle";

function ArrivalForm({ worker }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "ArrivalConfirmation",
    defaultValues: { arrivalDate: needsArrivalConfirmation(worker) ? worker.arrivalDate : getJapanToday() },
    validate: ({ arrivalDate }) => ({ arrivalDate: getFutureDateError(arrivalDate) }),
    onSave: (values, formContext) => confirmArrival(worker, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("lifecycleOffice:arrival.title")}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
      submitLabel={t("lifecycleOffice:arrival.title")}
    >
      <Notice icon="airplane" message={t("lifecycleOffice:arrival.consequence")} />
      <DateField
        name="arrivalDate"
        label={t("workersOffice:fields.arrivalDate")}
        hint={t("workersOffice:form.arrivalHint")}
      />
    </FormScreen>
  );
}

export default function ArrivalConfirmationScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useWorker(route.params.workerId)}
      title={t("lifecycleOffice:arrival.title")}
    >
      {(worker) => <ArrivalForm worker={worker} />}
    </QueryGate>
  );
}
