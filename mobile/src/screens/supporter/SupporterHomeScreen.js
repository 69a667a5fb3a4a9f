import { useTranslation } from "react-i18next";

import NextVisitCallout from "../../components/buddies/NextVisitCallout";
import PendingResponseList from "../../components/buddies/PendingResponseList";
import RequestSection from "../../components/buddies/RequestSection";
import UnreadMessagesCard from "../../components/chat/UnreadMessagesCard";
import GreetingPanel from "../../components/layout/GreetingPanel";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import TaskRow from "../../components/tasks/TaskRow";
import QueryContent from "../../components/ui/QueryContent";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import ShortcutGrid from "../../components/ui/ShortcutGrid";
import { useAccompanyRequests } from "../../hooks/useAccompanyRequests";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useCurrentUser } from "../../hooks/useSession";
import { useSupporter } from "../../hooks/useSupporters";
import { useWorkerTasks } from "../../hooks/useTasks";
import { sortByDate } from "../../utils/buddies";
import { countDaysUntil } from "../../utils/dates";
import { listUpcomingTasks } from "../../utils/tasks";

export default function SupporterHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSupporter(useCurrentUser().id).data;
  const requestsQuery = useAccompanyRequests();
  const pendingQuery = combineQueries([useBuddyPairs(), requestsQuery], (pairs, requests) => ({
    pairs,
    requests,
  }));
  const tasksQuery = useWorkerTasks();
  const tasks = listUpcomingTasks(tasksQuery.data ?? []);
  const acceptedRequests = sortByDate(requestsQuery.data ?? []).filter(({ status }) => status === "accepted");
  const upcomingRequests = acceptedRequests.filter(({ date }) => countDaysUntil(date) >= 0);
  const pastRequests = acceptedRequests.filter(({ date }) => countDaysUntil(date) < 0);

  const shortcuts = [
    {
      label: t("buddyOffice:visit.log"),
      icon: "create",
      tone: "procedures",
      onPress: () => navigation.navigate("VisitLogForm"),
    },
    {
      label: t("eventsOffice:propose"),
      icon: "balloon",
      tone: "exchange",
      onPress: () => navigation.navigate("EventForm"),
    },
  ];

  return (
    <Screen>
      <ScrollBody isRefreshable>
        <GreetingPanel caption={profile?.area}>
          {upcomingRequests.length > 0 && <NextVisitCallout request={upcomingRequests[0]} />}
        </GreetingPanel>
        <AddEmailNotice />
        <QueryContent query={pendingQuery} isInline skeletonRowCount={2}>
          {(records) => <PendingResponseList {...records} />}
        </QueryContent>
        <ShortcutGrid shortcuts={shortcuts} />
        <UnreadMessagesCard />
        <RequestSection title={t("buddyOffice:home.toLog")} requests={pastRequests} showsWorker />
        <RequestSection title={t("home:comingUp")} requests={upcomingRequests} showsWorker />
        {!pendingQuery.error && tasksQuery.error && <QueryStatus query={tasksQuery} isInline />}
        {tasks.length > 0 && (
          <>
            <SectionHeading title={t("buddyOffice:home.tasks")} />
            <RowGroup>
              {tasks.map((task) => (
                <TaskRow key={task.id} task={task} detail={task.workerName} hidesStatus />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
