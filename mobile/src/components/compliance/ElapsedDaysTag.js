import { useTranslation } from "react-i18next";

import { URGENCY_STYLES } from "../../constants/urgency";
import { countDaysUntil } from "../../utils/dates";
import { getMeetingUrgency } from "../../utils/meetingDue";
import Tag from "../ui/Tag";

// Three calendar months are 89 to 92 days. An overdue row turns red once it is past the longest.
const MAX_INTERVAL_DAYS = 92;

/** The days since a compliance row's last meeting, or since arrival if there has been none. */
export default function ElapsedDaysTag({ row }) {
  const { t } = useTranslation();
  const dayCount = -countDaysUntil(row.meetingIntervalStartDate);
  if (dayCount < 0) return <Tag icon="airplane" label={t("workersOffice:statuses.pre_entry")} />;

  const { tone, icon } = URGENCY_STYLES[getMeetingUrgency(row.meetingDueDate)];
  return (
    <Tag
      tone={tone === "danger" && dayCount <= MAX_INTERVAL_DAYS ? "warning" : tone}
      icon={icon}
      label={t("adminOffice:compliance.dayCount", { count: dayCount })}
    />
  );
}
