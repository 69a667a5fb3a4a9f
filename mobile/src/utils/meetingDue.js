import i18n from "../i18n";

import { countDaysUntil, toJapanDate } from "./dates";

const MEETING_WARNING_DAYS = 14;

/** @returns {"none" | "overdue" | "due_soon" | "on_track"} */
export function getMeetingUrgency(dueDate) {
  if (!dueDate) return "none";
  const dayCount = countDaysUntil(dueDate);
  if (dayCount < 0) return "overdue";
  return dayCount <= MEETING_WARNING_DAYS ? "due_soon" : "on_track";
}

/** "3 days overdue", "Due today" or "Due in 6 days" */
export function formatDueCountdown(dueDate) {
  const dayCount = countDaysUntil(dueDate);
  if (dayCount === 0) return i18n.t("dates:dueToday");
  return i18n.t(dayCount < 0 ? "dates:daysOverdue" : "dates:dueInDays", { count: Math.abs(dayCount) });
}

export function getLastMeetingDate({ lastMeetingAt, importedLastMeetingDate }) {
  return [lastMeetingAt, importedLastMeetingDate].filter(Boolean).map(toJapanDate).sort().pop();
}
