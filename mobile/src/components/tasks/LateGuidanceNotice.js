import { useTranslation } from "react-i18next";

import { useWorkerTasks } from "../../hooks/useTasks";
import { toJapanDate } from "../../utils/dates";
import { formatDate } from "../../utils/formatDates";
import { isTaskOpen } from "../../utils/tasks";
import Notice from "../ui/Notice";

/** Warns of an open guidance task on or after `residenceAppDate`, which may have moved since it was scheduled. */
export default function LateGuidanceNotice({ workerId, residenceAppDate }) {
  const { t } = useTranslation();
  const lateTask = useWorkerTasks(workerId).data?.find(
    (task) =>
      task.category === "guidance" && isTaskOpen(task) && toJapanDate(task.scheduledAt) >= residenceAppDate,
  );
  if (!lateTask) return null;
  return (
    <Notice
      tone="warning"
      message={t("workersOffice:form.lateGuidance", { date: formatDate(lateTask.scheduledAt) })}
    />
  );
}
