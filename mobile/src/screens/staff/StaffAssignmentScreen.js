import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import SelectField from "../../components/form/SelectField";
import QueryGate from "../../components/layout/QueryGate";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useStaffMembers } from "../../hooks/useUsers";
import { assignWorkers } from "../../hooks/useWorkerLifecycle";
import { useWorker } from "../../hooks/useWorkers";

function StaffAssignmentForm({ worker, staffMembers }) {
  const { t } = useTranslation();
  const findStaffMember = (staffId) => staffMembers.find((member) => member.id === staffId);
  const form = useRecordForm({
    defaultValues: {
      workers: worker ? [{ id: worker.id, displayName: worker.displayName }] : [],
      assignedStaffId: worker?.assignedStaffId ?? "",
    },
    validate: ({ workers, assignedStaffId }) => ({
      workers: workers.length === 0 && t("domain:validation.missing"),
      assignedStaffId: !findStaffMember(assignedStaffId) && t("domain:validation.missing"),
    }),
    onSave: ({ workers, assignedStaffId }, formContext) =>
      assignWorkers(workers, findStaffMember(assignedStaffId), formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("lifecycleOffice:assignment.title")}
      eyebrow={worker?.displayName}
      audience={t("common:audience.workerAndStaff")}
    >
      <WorkerPickerField
        name="workers"
        label={t("workersOffice:title")}
        hint={t("lifecycleOffice:assignment.workersHint")}
      />
      <SelectField
        name="assignedStaffId"
        label={t("workersOffice:fields.assignedStaff")}
        hint={t("lifecycleOffice:assignment.staffHint")}
        options={staffMembers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
    </FormScreen>
  );
}

/** Optional route param: the `workerId` that is selected at first. */
export default function StaffAssignmentScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries(
    [useWorker(route.params?.workerId), useStaffMembers()],
    (worker, staffMembers) => ({ worker, staffMembers }),
  );
  return (
    <QueryGate skeletonShape="form" query={query} title={t("lifecycleOffice:assignment.title")}>
      {(data) => <StaffAssignmentForm {...data} />}
    </QueryGate>
  );
}
