import { URGENCY_STYLES } from "../../constants/urgency";
import { formatDueCountdown, getMeetingUrgency } from "../../utils/meetingDue";
import Tag from "../ui/Tag";

export default function MeetingDueTag({ dueDate }) {
  return <Tag {...URGENCY_STYLES[getMeetingUrgency(dueDate)]} label={formatDueCountdown(dueDate)} />;
}
