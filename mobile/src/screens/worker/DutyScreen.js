import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import WorkerHousing from "../../components/housing/WorkerHousing";
import WorkerJobChange from "../../components/jobChange/WorkerJobChange";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import DutyStatusTag from "../../components/tasks/DutyStatusTag";
import TaskRow from "../../components/tasks/TaskRow";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import SummaryCard from "../../components/ui/SummaryCard";
import Typography from "../../components/ui/Typography";
import { DUTY_ICONS } from "../../constants/duties";
import { useChecklist } from "../../hooks/useDuties";
import { useCurrentUser } from "../../hooks/useSession";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

const SHORTCUTS = {
  japanese: { routeName: "Lessons", labelKey: "lessons:title", icon: "school" },
  exchange: { routeName: "Events", labelKey: "events:title", icon: "balloon" },
};

/** One duty of the checklist: what the worker is owed, its tasks and its records. */
export default function DutyScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { category } = route.params;
  const workerId = useCurrentUser().id;
  const query = useChecklist(workerId);
  const shortcut = SHORTCUTS[category];

  function renderDuty(checklist) {
    const { status, tasks, override } = checklist.find((duty) => duty.category === category);
    const overrideText =
      override &&
      joinDetails(
        override.completedOn && t("duties:completedOn", { date: formatFullDate(override.completedOn) }),
        override.reason,
      );
    return (
      <>
        <SummaryCard
          icon={DUTY_ICONS[category]}
          tone={category}
          title={t(`duties:workerNames.${category}`)}
          subtitle={t("duties:checklist.free")}
        >
          <DutyStatusTag status={status} />
          <Typography>{t(`duties:descriptions.${category}`)}</Typography>
          {override && <Notice tone="neutral" message={overrideText} />}
          {status === "not_started" && <Notice message={t("duties:notArranged")} />}
        </SummaryCard>
        {tasks.length > 0 && (
          <RowGroup>
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </RowGroup>
        )}
        {category === "housing" && <WorkerHousing workerId={workerId} />}
        {category === "job_change" && <WorkerJobChange workerId={workerId} />}
        {shortcut && (
          <Button
            variant="tonal"
            icon={shortcut.icon}
            label={t(shortcut.labelKey)}
            onPress={() => navigation.navigate(shortcut.routeName)}
          />
        )}
        {status === "not_started" && (
          <Button
            variant="outline"
            icon="chatbubbles"
            label={t("chat:supportTeam")}
            onPress={() => navigation.navigate("Thread", { caseWorkerId: workerId })}
          />
        )}
        {override?.kind === "completed_earlier" && (
          <AttachmentSection parentType="duty_override" parentId={override.id} />
        )}
      </>
    );
  }

  return (
    <Screen title={t("duties:checklist.title")}>
      <ScrollBody isRefreshable>
        <QueryContent query={query} skeletonShape="detail">
          {renderDuty}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
