import { useState } from "react";
import { useTranslation } from "react-i18next";

import DeadlineRow from "../../components/deadlines/DeadlineRow";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import TaskRow from "../../components/tasks/TaskRow";
import MonthCalendar from "../../components/ui/MonthCalendar";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import WorkerCard from "../../components/workers/WorkerCard";
import { colors } from "../../constants/theme";
import { useDeadlines } from "../../hooks/useDeadlines";
import { concatenateLists } from "../../hooks/useRecordList";
import { useCurrentUser } from "../../hooks/useSession";
import { useSchedule, useTasksOnDate } from "../../hooks/useTasks";
import { useWorkers } from "../../hooks/useWorkers";
import { getJapanToday } from "../../utils/dates";
import { formatDay } from "../../utils/formatDates";
import { sortTasksByTime } from "../../utils/tasks";

/** `record` is a deadline, a task, or a worker whose meeting is due. */
function ScheduleEntry({ record }) {
  const isDeadline = "dueOn" in record;
  const isTask = "category" in record;
  if (!isDeadline && !isTask) return <WorkerCard worker={record} />;
  return (
    <RowGroup>
      {isDeadline ? <DeadlineRow deadline={record} /> : <TaskRow task={record} detail={record.workerName} />}
    </RowGroup>
  );
}

export default function ScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [date, setDate] = useState(getJapanToday);
  const monthQuery = useSchedule(`${date.slice(0, 7)}-01`);
  const days = monthQuery.data?.days ?? [];
  const tasksQuery = useTasksOnDate(date);
  const dueWorkersQuery = useWorkers({ dueFrom: date, dueTo: date });
  const dayQuery = concatenateLists([
    useDeadlines({ dueOn: date }),
    { ...tasksQuery, data: tasksQuery.data && sortTasksByTime(tasksQuery.data) },
    dueWorkersQuery,
  ]);

  const listMarkedDates = (marker) => days.filter((day) => day[marker]).map((day) => day.date);
  const markers = [
    { label: t("tasks:title"), color: colors.primary, dates: listMarkedDates("hasTask") },
    {
      label: t("scheduleOffice:meetingDue"),
      color: colors.solidRed,
      dates: listMarkedDates("hasMeetingDue"),
    },
    { label: t("deadlinesOffice:deadline"), color: colors.solidGreen, dates: listMarkedDates("hasDeadline") },
  ];
  const header = (
    <>
      <MonthCalendar selectedDate={date} onSelectDate={setDate} markers={markers} />
      <SectionHeading
        title={formatDay(date)}
        actionLabel={t("tasks:new")}
        onAction={() => navigation.navigate("TaskTemplates", { date })}
      />
    </>
  );

  return (
    <Screen title={t("scheduleOffice:title")} eyebrow={user.orgName}>
      <ListBody
        query={{ ...dayQuery, error: dayQuery.error ?? monthQuery.error }}
        header={header}
        empty={<StateMessage icon="calendar-clear" message={t("scheduleOffice:empty")} />}
        renderRecord={(record) => <ScheduleEntry record={record} />}
      />
    </Screen>
  );
}
