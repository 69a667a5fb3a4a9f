import { useTranslation } from "react-i18next";

import UnreadMessagesCard from "../../components/chat/UnreadMessagesCard";
import SelfCheckCard from "../../components/interviews/SelfCheckCard";
import JobChangeShortcut from "../../components/jobChange/JobChangeShortcut";
import GreetingPanel from "../../components/layout/GreetingPanel";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import NextMeetingCallout from "../../components/meetings/NextMeetingCallout";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import TaskRow from "../../components/tasks/TaskRow";
import HeroCallout from "../../components/ui/HeroCallout";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import ShortcutGrid from "../../components/ui/ShortcutGrid";
import StateMessage from "../../components/ui/StateMessage";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorkerTasks } from "../../hooks/useTasks";
import { useWorker } from "../../hooks/useWorkers";
import { formatFullDate } from "../../utils/formatDates";
import { listUpcomingTasks } from "../../utils/tasks";

const UPCOMING_TASK_COUNT = 3;
const SHORTCUTS = [
  { routeName: "Lessons", labelKey: "lessons:title", icon: "school", tone: "japanese" },
  { routeName: "Events", labelKey: "events:title", icon: "balloon", tone: "exchange" },
  { routeName: "Meetings", labelKey: "meetings:title", icon: "calendar", tone: "meeting" },
  { routeName: "LifeGuide", labelKey: "guide:title", icon: "book", tone: "orientation" },
];

export default function WorkerHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const worker = useWorker(user.id).data;
  const tasksQuery = useWorkerTasks(user.id);
  const upcomingTasks = listUpcomingTasks(tasksQuery.data ?? []);
  const shortcuts = SHORTCUTS.map(({ routeName, labelKey, ...tile }) => ({
    ...tile,
    label: t(labelKey),
    onPress: () => navigation.navigate(routeName),
  }));

  function renderTasks() {
    if (upcomingTasks.length === 0) return <StateMessage icon="sunny" message={t("home:noTasks")} />;
    return (
      <RowGroup>
        {upcomingTasks.slice(0, UPCOMING_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} hidesStatus />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen>
      <ScrollBody isRefreshable>
        <GreetingPanel caption={worker?.employerName ?? user.orgName}>
          {worker?.supportEndedOn && (
            <HeroCallout
              icon="flag"
              label={t("home:supportEnded")}
              value={formatFullDate(worker.supportEndedOn)}
            />
          )}
          {worker && !worker.supportEndedOn && tasksQuery.data && (
            <NextMeetingCallout
              dueDate={worker.meetingDueDate}
              booking={upcomingTasks.find((task) => task.category === "meeting")}
            />
          )}
        </GreetingPanel>
        {worker?.employmentStatus === "job_change" && <JobChangeShortcut />}
        {worker && <SelfCheckCard worker={worker} />}
        <SectionHeading
          title={t("home:comingUp")}
          actionLabel={t("common:seeAll")}
          onAction={() => navigation.navigate("Checklist")}
        />
        <QueryContent query={tasksQuery} isInline skeletonRowCount={UPCOMING_TASK_COUNT}>
          {renderTasks}
        </QueryContent>
        <UnreadMessagesCard />
        <ShortcutGrid shortcuts={shortcuts} />
        <AddEmailNotice />
      </ScrollBody>
    </Screen>
  );
}
