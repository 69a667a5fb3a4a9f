import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import BriefingSection from "../../components/briefings/BriefingSection";
import TaskGuideLink from "../../components/guide/TaskGuideLink";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import JoinTaskRoomButton from "../../components/rooms/JoinTaskRoomButton";
import StaffTaskActions from "../../components/tasks/StaffTaskActions";
import TaskMenuButton from "../../components/tasks/TaskMenuButton";
import TaskSummary from "../../components/tasks/TaskSummary";
import Button from "../../components/ui/Button";
import QueryStatus from "../../components/ui/QueryStatus";
import { FILE_KINDS } from "../../constants/files";
import { useCurrentUser } from "../../hooks/useSession";
import { changeTaskStatus, useTask } from "../../hooks/useTasks";
import { getTaskDisplayStatus } from "../../utils/tasks";

export default function TaskDetailScreen({ route }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useTask(route.params.taskId);

  function renderFooter(task) {
    if (role === "staff") return <StaffTaskActions task={task} />;
    if (role !== "worker" || getTaskDisplayStatus(task) !== "planned") return null;
    return (
      <Button
        variant="success"
        icon="checkmark-circle"
        label={t("tasks:confirmAttendance")}
        onPress={() => changeTaskStatus(task, "confirmed")}
      />
    );
  }

  return (
    <QueryGate query={query} title={t("tasks:detail")}>
      {(task) => (
        <Screen
          title={t("tasks:detail")}
          eyebrow={role === "worker" ? undefined : task.workerName}
          headerAction={role === "staff" && <TaskMenuButton task={task} />}
          footer={renderFooter(task)}
        >
          <ScrollBody isRefreshable>
            <QueryStatus query={query} />
            <FailedChanges recordId={task.id} />
            <JoinTaskRoomButton task={task} />
            <TaskSummary task={task} />
            <TaskGuideLink task={task} />
            <BriefingSection task={task} />
            <AttachmentSection
              parentType="task"
              parentId={task.id}
              canEdit={role === "staff"}
              kinds={Object.keys(FILE_KINDS)}
            />
          </ScrollBody>
        </Screen>
      )}
    </QueryGate>
  );
}
