import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useChecklist } from "../../hooks/useDuties";
import { isTaskOpen, sortTasksByRelevance } from "../../utils/tasks";
import QueryContent from "../ui/QueryContent";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import DutyOverrideRow from "./DutyOverrideRow";
import TaskRow from "./TaskRow";
import UnstartedDutyRow from "./UnstartedDutyRow";

// More unstarted duties than this would push the open tasks off the screen.
const MAX_DUTIES_ABOVE_OPEN_TASKS = 3;

export default function TasksTab({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChecklist(worker.id);

  function renderChecklist(checklist) {
    const tasks = sortTasksByRelevance(checklist.flatMap((duty) => duty.tasks));
    const overrides = checklist.map((duty) => duty.override).filter(Boolean);
    const unstartedDuties = checklist.filter(
      (duty) => duty.status === "not_started" && worker.employmentStatus !== "departed",
    );
    const showsTasksFirst = tasks.some(isTaskOpen) && unstartedDuties.length > MAX_DUTIES_ABOVE_OPEN_TASKS;
    const unstartedSection = unstartedDuties.length > 0 && (
      <>
        <SectionHeading title={t("duties:toArrange")} />
        <RowGroup>
          {unstartedDuties.map(({ category }) => (
            <UnstartedDutyRow key={category} worker={worker} category={category} />
          ))}
        </RowGroup>
      </>
    );
    return (
      <>
        {!showsTasksFirst && unstartedSection}
        <SectionHeading
          title={t("tasks:title")}
          actionLabel={t("tasks:new")}
          onAction={() => navigation.navigate("TaskTemplates", { workerId: worker.id })}
        />
        {tasks.length > 0 ? (
          <RowGroup>
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </RowGroup>
        ) : (
          <StateMessage icon="list" message={t("tasks:empty")} />
        )}
        {showsTasksFirst && unstartedSection}
        {overrides.length > 0 && (
          <>
            <SectionHeading title={t("duties:override.heading")} />
            <RowGroup>
              {overrides.map((override) => (
                <DutyOverrideRow key={override.id} worker={worker} override={override} />
              ))}
            </RowGroup>
          </>
        )}
      </>
    );
  }

  return <QueryContent query={query}>{renderChecklist}</QueryContent>;
}
