import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useWorkerTasks } from "../../hooks/useTasks";
import { isTaskOpen } from "../../utils/tasks";
import Notice from "../ui/Notice";

/** Warns that no departure transport task is done, and opens the planned task or the form for a new one. */
export default function DepartureTransportNotice({ workerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departures = useWorkerTasks(workerId).data?.filter((task) => task.transportDirection === "departure");
  if (!departures || departures.some((task) => task.status === "done")) return null;
  const plannedTask = departures.find(isTaskOpen);

  function openDeparture() {
    if (plannedTask) navigation.navigate("TaskDetail", { taskId: plannedTask.id });
    else navigation.navigate("TaskCreate", { workerId, category: "transport", templateKey: "departure" });
  }

  return (
    <Notice
      tone="warning"
      icon="airplane"
      message={t("lifecycleOffice:end.departureMissing")}
      actionLabel={t(plannedTask ? "common:view" : "duties:schedule")}
      onAction={openDeparture}
    />
  );
}
