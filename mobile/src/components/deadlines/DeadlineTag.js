import { useTranslation } from "react-i18next";

import { URGENCY_STYLES } from "../../constants/urgency";
import { countDaysUntil } from "../../utils/dates";
import { formatDate } from "../../utils/formatDates";
import { formatDueCountdown } from "../../utils/meetingDue";
import SyncTag from "../outbox/SyncTag";
import Tag from "../ui/Tag";

function FilingStatusTag({ deadline: { closedOn, opensOn, dueOn } }) {
  const { t } = useTranslation();
  if (closedOn) {
    return (
      <Tag
        tone="success"
        icon="checkmark-circle"
        label={t("deadlinesOffice:closedOn", { date: formatDate(closedOn) })}
      />
    );
  }
  if (countDaysUntil(opensOn) > 0) {
    return (
      <Tag
        tone="neutral"
        icon="calendar"
        label={t("deadlinesOffice:opensOn", { date: formatDate(opensOn) })}
      />
    );
  }
  const urgency = countDaysUntil(dueOn) < 0 ? "overdue" : "due_soon";
  return <Tag {...URGENCY_STYLES[urgency]} label={formatDueCountdown(dueOn)} />;
}

export default function DeadlineTag({ deadline }) {
  return (
    <SyncTag record={deadline}>
      <FilingStatusTag deadline={deadline} />
    </SyncTag>
  );
}
