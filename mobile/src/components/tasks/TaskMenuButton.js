import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { cancelTask, changeTaskStatus } from "../../hooks/useTasks";
import { getTaskTitle, isTaskOpen } from "../../utils/tasks";
import MenuButton from "../layout/MenuButton";

export default function TaskMenuButton({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      label: t("tasks:edit"),
      icon: "create",
      onPress: () => navigation.navigate("TaskEdit", { taskId: task.id }),
    },
    {
      label: t("workersOffice:openCase"),
      icon: "person",
      onPress: () => navigation.navigate("WorkerCase", { workerId: task.workerId }, { pop: true }),
    },
    task.status === "planned" && {
      label: t("tasks:markConfirmed"),
      icon: "checkmark-done",
      onPress: () => changeTaskStatus(task, "confirmed"),
    },
    isTaskOpen(task)
      ? {
          label: t("tasks:cancel.action"),
          icon: "close-circle",
          tone: "danger",
          onPress: () => cancelTask(task),
        }
      : { label: t("tasks:reopen"), icon: "arrow-undo", onPress: () => changeTaskStatus(task, "planned") },
  ];
  return <MenuButton title={getTaskTitle(task)} items={items} />;
}
