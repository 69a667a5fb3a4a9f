import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import ChecklistProgressCard from "../../components/tasks/ChecklistProgressCard";
import DutyStatusTag from "../../components/tasks/DutyStatusTag";
import ListRow from "../../components/ui/ListRow";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import { DUTY_ICONS } from "../../constants/duties";
import { useChecklist } from "../../hooks/useDuties";
import { useCurrentUser } from "../../hooks/useSession";
import { formatDate, formatDay } from "../../utils/formatDates";

// The Duty screen shows more than tasks for these.
const CATEGORIES_WITH_DETAILS = ["housing", "job_change"];

export default function ChecklistScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useChecklist(user.id);

  function openDuty({ category, tasks, override }) {
    if (category === "meeting") navigation.navigate("Meetings");
    else if (tasks.length === 1 && !override && !CATEGORIES_WITH_DETAILS.includes(category))
      navigation.navigate("TaskDetail", { taskId: tasks[0].id });
    else navigation.navigate("Duty", { category });
  }

  function describeDuty({ category, status, date }) {
    if (!date) return t(`duties:hints.${category}`);
    return status === "planned" || status === "confirmed"
      ? t("duties:checklist.next", { date: formatDay(date) })
      : formatDate(date);
  }

  return (
    <Screen title={t("duties:checklist.title")} eyebrow={user.orgName}>
      <ScrollBody isRefreshable>
        <QueryContent query={query} skeletonRowCount={9}>
          {(checklist) => (
            <>
              <ChecklistProgressCard checklist={checklist} />
              <RowGroup>
                {checklist.map((duty) => (
                  <ListRow
                    key={duty.category}
                    icon={DUTY_ICONS[duty.category]}
                    tone={duty.category}
                    title={t(`duties:workerNames.${duty.category}`)}
                    subtitle={describeDuty(duty)}
                    trailing={<DutyStatusTag status={duty.status} />}
                    onPress={() => openDuty(duty)}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
