import { useNavigation } from "@react-navigation/native";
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
import ButtonRow from "../../components/ui/ButtonRow";
import QueryStatus from "../../components/ui/QueryStatus";
import { FILE_KINDS } from "../../constants/files";
import { useIsSignatureDue } from "../../hooks/useBriefings";
import { useCurrentUser } from "../../hooks/useSession";
import { changeTaskStatus, useTask } from "../../hooks/useTasks";
import { getTaskDisplayStatus } from "../../utils/tasks";

function TaskDetail({ task, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isStaff = role === "staff";
  const isSignatureDue = useIsSignatureDue(task);
  const canConfirm = role === "worker" && getTaskDisplayStatus(task) === "planned";
  const workerActions = (isSignatureDue || canConfirm) && (
    <ButtonRow>
      {canConfirm && (
        <Button
          variant="success"
          icon="checkmark-circle"
          label={t("tasks:confirmAttendance")}
          onPress={() => changeTaskStatus(task, "confirmed")}
        />
      )}
      {isSignatureDue && (
        <Button
          icon="pencil"
          label={t("briefings:readAndSign")}
          onPress={() =>
            navigation.navigate("BriefingSignature", { workerId: task.workerId, taskId: task.id })
          }
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      title={t("tasks:detail")}
      eyebrow={role !== "worker" && task.workerName}
      headerAction={isStaff && <TaskMenuButton task={task} />}
      footer={isStaff ? <StaffTaskActions task={task} /> : workerActions}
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
          canEdit={isStaff}
          kinds={Object.keys(FILE_KINDS)}
        />
      </ScrollBody>
    </Screen>
  );
}

export default function TaskDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useTask(route.params.taskId);
  return (
    <QueryGate query={query} title={t("tasks:detail")}>
      {(task) => <TaskDetail task={task} query={query} />}
    </QueryGate>
  );
}
