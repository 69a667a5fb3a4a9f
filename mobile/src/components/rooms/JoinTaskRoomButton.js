import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getTaskTitle, isTaskOpen } from "../../utils/tasks";
import Button from "../ui/Button";

/** Renders nothing unless the task is an open video call that the server knows. */
export default function JoinTaskRoomButton({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!task.videoRoomId || task.guidanceFormat !== "video" || !isTaskOpen(task)) return null;
  return (
    <Button
      icon="videocam"
      label={t("rooms:join")}
      onPress={() => navigation.navigate("Room", { roomId: task.videoRoomId, title: getTaskTitle(task) })}
    />
  );
}
