//+
function ArrivalForm({ worker }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "ArrivalConfirmation",
    defaultValues: { arrivalDate: needsArrivalConfirmation(worker) ? worker.arrivalDate : getJapanToday() },
    validate: ({ arrivalDate }) => ({ arrivalDate: arrivalDate > getJapanToday() && t("domain:errors.date_in_future") }),
    onSave: (values, formContext) => confirmArrival(worker, values, formContext),
  });
  return (
    <FormScreen form={form} title={t("lifecycleOffice:arrival.title")} eyebrow={worker.displayName} audience={t("common:audience.workerAndStaff")} submitLabel={t("lifecycleOffice:arrival.title")}>
      <Notice icon="airplane" message={t("lifecycleOffice:arrival.consequence")} />
      <DateField name="arrivalDate" label={t("workers:fields.arrivalDate")} hint={t("workers:form.arrivalHint")} />
    </FormScreen>
  );
}

export default function ArrivalConfirmationScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate query={useWorker(route.params.workerId)} title={t("lifecycleOffice:arrival.title")}>
      {(worker) => <ArrivalForm worker={worker} />}
    </QueryGate>
  );
}
