import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DUTY_CATEGORIES, DUTY_ICONS } from "../../constants/duties";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";

const getMeetingRoute = (workerId, meetingId) => ["MeetingDetail", { workerId, meetingId }];

/** `getRoute(workerId, recordId)` returns the name and params of the screen that fills the gap. */
const GAP_DEFINITIONS = {
  deadline_overdue: {
    icon: "hourglass",
    tone: "danger",
    getRoute: (_workerId, deadlineId) => ["Deadline", { deadlineId }],
  },
  meeting_overdue: {
    icon: DUTY_ICONS.meeting,
    tone: "danger",
    getRoute: (workerId) => ["MeetingForm", { workerId }],
  },
  report_pending: { icon: "flag", tone: "danger", getRoute: getMeetingRoute },
  interview_missing: { icon: "list", getRoute: getMeetingRoute },
  briefing_unsigned: { icon: "create", getRoute: (_workerId, taskId) => ["TaskDetail", { taskId }] },
  duties_unrecorded: { icon: "checkbox", getRoute: (workerId) => ["WorkerCase", { workerId, tab: "tasks" }] },
  residence_incomplete: { icon: "card", getRoute: (workerId) => ["ResidenceForm", { workerId }] },
  housing_missing: { icon: "home", getRoute: (workerId) => ["HousingForm", { workerId }] },
  arrival_date_missing: { icon: "airplane", getRoute: (workerId) => ["WorkerForm", { workerId }] },
};

export default function GapRow({ workerId, gap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone = "warning", getRoute } = GAP_DEFINITIONS[gap.kind];
  const dutyNames = DUTY_CATEGORIES.filter((category) => gap.categories.includes(category)).map((category) =>
    t(`duties:staffNames.${category}`),
  );
  return (
    <ListRow
      isCompact
      icon={icon}
      tone={tone}
      title={t(`recordsOffice:readiness.gaps.${gap.kind}`)}
      subtitle={joinDetails(...dutyNames, gap.date && formatDate(gap.date))}
      onPress={() => navigation.push(...getRoute(workerId, gap.recordId))}
    />
  );
}
