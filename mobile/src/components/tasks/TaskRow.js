import { useNavigation } from "@react-navigation/native";

import { DUTY_ICONS } from "../../constants/duties";
import { formatDate, formatDateTime } from "../../utils/formatDates";
import {
  getEffectiveTime,
  getTaskDisplayStatus,
  getTaskPlace,
  getTaskTitle,
  isTaskOpen,
} from "../../utils/tasks";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import ListRow from "../ui/ListRow";

import DutyStatusTag from "./DutyStatusTag";

/** Opens the task. `detail` follows the time, and defaults to the place. */
export default function TaskRow({ task, detail = getTaskPlace(task), hidesStatus }) {
  const navigation = useNavigation();
  const statusTag = (
    <SyncTag record={task}>
      <DutyStatusTag status={getTaskDisplayStatus(task)} />
    </SyncTag>
  );
  return (
    <ListRow
      icon={DUTY_ICONS[task.category]}
      tone={task.category}
      title={getTaskTitle(task)}
      subtitle={joinDetails(
        isTaskOpen(task) ? formatDateTime(task.scheduledAt) : formatDate(getEffectiveTime(task)),
        detail,
      )}
      trailing={hidesStatus && !task.syncStatus ? undefined : statusTag}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    />
  );
}
