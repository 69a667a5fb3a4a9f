import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import QueryGate from "../../components/layout/QueryGate";
import DepartureTransportNotice from "../../components/tasks/DepartureTransportNotice";
import Notice from "../../components/ui/Notice";
import { useRecordForm } from "../../hooks/useRecordForm";
import { endSupport } from "../../hooks/useWorkerLifecycle";
import { useWorker } from "../../hooks/useWorkers";
import { getJapanToday } from "../../utils/dates";
import { getFutureDateError } from "../../utils/formRules";

const REASONS = ["went_home", "placed_elsewhere", "resigned", "missing", "changed_status"];

function EndSupportForm({ worker, reason }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "SupportEnd",
    defaultValues: { supportEndReason: reason ?? null, supportEndedOn: getJapanToday() },
    validate: ({ supportEndedOn }) => ({ supportEndedOn: getFutureDateError(supportEndedOn) }),
    onSave: (values, formContext) => endSupport(worker, values, formContext),
  });
  const selectedReason = useWatch({ control: form.control, name: "supportEndReason" });
  return (
    <FormScreen
      form={form}
      title={t("lifecycleOffice:end.title")}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
      submitLabel={t("lifecycleOffice:end.title")}
      submitVariant="danger"
    >
      <Notice tone="warning" message={t("lifecycleOffice:end.consequence")} />
      <ChoiceField
        name="supportEndReason"
        label={t("common:reason")}
        options={REASONS.map((value) => ({ value, label: t(`lifecycleOffice:end.reasons.${value}`) }))}
      />
      {selectedReason === "went_home" && <DepartureTransportNotice workerId={worker.id} />}
      <DateField name="supportEndedOn" label={t("lifecycleOffice:end.date")} />
    </FormScreen>
  );
}

/** Route params: `workerId`, and optionally the initial `reason`. */
export default function EndSupportScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useWorker(route.params.workerId)}
      title={t("lifecycleOffice:end.title")}
    >
      {(worker) => <EndSupportForm worker={worker} reason={route.params.reason} />}
    </QueryGate>
  );
}
