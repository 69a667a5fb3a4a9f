import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { completeTask } from "../../hooks/useTasks";
import { isTaskOpen } from "../../utils/tasks";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

export default function StaffTaskActions({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isTaskOpen(task) && task.category === "meeting") {
    return (
      <Button
        icon="create"
        label={t("meetings:recordAction")}
        onPress={() => navigation.navigate("MeetingForm", { workerId: task.workerId, taskId: task.id })}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t("tasks:recordOutcome")}
        onPress={() => navigation.navigate("TaskOutcome", { taskId: task.id })}
      />
      {isTaskOpen(task) && (
        <Button
          variant="success"
          icon="checkmark-circle"
          label={t("tasks:markDone")}
          onPress={() => completeTask(task)}
        />
      )}
    </ButtonRow>
  );
}
