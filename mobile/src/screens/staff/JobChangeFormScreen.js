import pick from "lodash/pick";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { JOB_CHANGE_REASONS } from "../../constants/jobChange";
import { combineQueries } from "../../hooks/useCachedQuery";
import { createJobChangeCase, updateJobChangeCase, useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useWorker } from "../../hooks/useWorkers";

const DEFAULT_VALUES = { reason: null, reasonDetails: "", leaveDaysGranted: 0 };

function JobChangeForm({ worker, currentCase }) {
  const { t } = useTranslation();
  const jobChange = useSnapshot(currentCase);
  const form = useRecordForm({
    schemaName: "JobChangeCaseCreate",
    defaultValues: pick(jobChange ?? DEFAULT_VALUES, Object.keys(DEFAULT_VALUES)),
    getRequiredFields: () => ["leaveDaysGranted"],
    onSave: (values, formContext) =>
      jobChange
        ? updateJobChangeCase(jobChange, values, formContext)
        : createJobChangeCase(worker, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("duties:staffNames.job_change")}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
    >
      <ChoiceField
        name="reason"
        label={t("common:reason")}
        hint={t("jobChangeOffice:reasonHint")}
        options={JOB_CHANGE_REASONS.map((value) => ({ value, label: t(`jobChange:reasons.${value}`) }))}
      />
      <TextField
        name="leaveDaysGranted"
        inputMode="numeric"
        selectTextOnFocus
        label={t("jobChangeOffice:leaveDays")}
        hint={t("jobChangeOffice:leaveDaysHint")}
      />
      <TextField name="reasonDetails" multiline isOptional label={t("jobChangeOffice:details")} />
    </FormScreen>
  );
}

/** Route params: `workerId`, and the `caseId` to edit. */
export default function JobChangeFormScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, caseId } = route.params;
  const query = combineQueries([useWorker(workerId), useJobChangeCase(caseId)], (worker, currentCase) => ({
    worker,
    currentCase,
  }));
  return (
    <QueryGate skeletonShape="form" query={query} title={t("duties:staffNames.job_change")}>
      {(formProps) => <JobChangeForm {...formProps} />}
    </QueryGate>
  );
}
