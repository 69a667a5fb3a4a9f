import { formatDueCountdown, getMeetingUrgency } from "../../utils/meetingDue";
import Tag from "../ui/Tag";

export const URGENCY_STYLES = {
  overdue: { tone: "danger", icon: "alert-circle" },
  due_soon: { tone: "warning", icon: "time" },
  on_track: { tone: "success", icon: "checkmark-circle" },
};

export default function MeetingDueTag({ dueDate }) {
  return <Tag {...URGENCY_STYLES[getMeetingUrgency(dueDate)]} label={formatDueCountdown(dueDate)} />;
}
