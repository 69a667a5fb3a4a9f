import { useTranslation } from "react-i18next";

import { DUTY_ICONS } from "../../constants/duties";
import { useCurrentUser } from "../../hooks/useSession";
import { formatAppointment, formatDateTime } from "../../utils/formatDates";
import {
  getTaskDisplayStatus,
  getTaskNotes,
  getTaskPlace,
  getTaskTitle,
  isTaskOpen,
} from "../../utils/tasks";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import DetailRow from "../ui/DetailRow";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SummaryCard from "../ui/SummaryCard";
import Typography from "../ui/Typography";

import DutyStatusTag from "./DutyStatusTag";

export default function TaskSummary({ task }) {
  const { t } = useTranslation();
  const isWorker = useCurrentUser().role === "worker";
  const title = getTaskTitle(task);
  const dutyName = t(isWorker ? `duties:workerNames.${task.category}` : `duties:staffNames.${task.category}`);
  const notes = getTaskNotes(task);
  return (
    <>
      <SummaryCard
        icon={DUTY_ICONS[task.category]}
        tone={task.category}
        title={title}
        subtitle={dutyName !== title && dutyName}
      >
        <Row gap="sm" isWrapping>
          <DutyStatusTag status={getTaskDisplayStatus(task)} />
          <SyncTag record={task} />
        </Row>
        {notes ? <Typography selectable>{notes}</Typography> : null}
      </SummaryCard>
      <RowGroup>
        <DetailRow
          icon="time-outline"
          label={t("tasks:fields.scheduledAt")}
          value={formatAppointment(task.scheduledAt)}
        />
        <DetailRow
          icon={task.guidanceFormat === "video" ? "videocam-outline" : "location-outline"}
          label={t("tasks:fields.place")}
          value={getTaskPlace(task)}
        />
        {task.assigneeName && (
          <DetailRow icon="person-outline" label={t("tasks:fields.assignee")} value={task.assigneeName} />
        )}
        {task.outcome ? (
          <DetailRow icon="document-text-outline" label={t("tasks:fields.outcome")} value={task.outcome} />
        ) : null}
        {task.closedAt && !isTaskOpen(task) && (
          <DetailRow
            icon="shield-checkmark-outline"
            label={t(`tasks:closedBy.${task.status}`)}
            value={joinDetails(task.closedByName, formatDateTime(task.closedAt))}
          />
        )}
      </RowGroup>
      {task.securityGateConfirmed && task.status === "done" && (
        <Notice tone="success" message={t("tasks:securityGate.confirmed")} />
      )}
    </>
  );
}
