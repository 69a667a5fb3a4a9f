import { randomUUID } from "expo-crypto";

import { buildActionMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { joinDetails } from "../utils/text";

const resource = "workers";

export function confirmArrival(worker, values, formContext) {
  const mutation = buildActionMutation(resource, worker, "confirm-arrival", values);
  const title = i18n.t("lifecycleOffice:arrival.title");
  return submitMutation(
    { ...mutation, title, subtitle: worker.displayName, preview: { employmentStatus: "employed" } },
    formContext,
  );
}

export function endSupport(worker, values, formContext) {
  const mutation = buildActionMutation(resource, worker, "end-support", values);
  const title = i18n.t("lifecycleOffice:end.title");
  const preview = { employmentStatus: "departed", meetingDueDate: null };
  return submitMutation({ ...mutation, title, subtitle: worker.displayName, preview }, formContext);
}

export function resumeSupport(worker) {
  const mutation = buildActionMutation(resource, worker, "resume-support");
  return submitMutation({
    ...mutation,
    title: i18n.t("lifecycleOffice:resume.title"),
    subtitle: worker.displayName,
  });
}

/** One worker's entry is that worker's own, so their case shows the new assignment before it is sent. */
export function assignWorkers(workers, staffMember, formContext) {
  const workerIds = workers.map((worker) => worker.id);
  const mutation = {
    resource,
    recordId: workerIds.length === 1 ? workerIds[0] : randomUUID(),
    method: "POST",
    path: "/workers/assignments",
    body: { workerIds, assignedStaffId: staffMember.id },
    parentIds: workerIds,
    title: i18n.t("lifecycleOffice:assignment.title"),
    subtitle: joinDetails(...workers.map((worker) => worker.displayName)),
    preview: { assignedStaffName: staffMember.displayName },
  };
  return submitMutation(mutation, formContext);
}
