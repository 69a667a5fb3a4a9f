import i18n from "../i18n";

import { countDaysUntil } from "./dates";
import { formatDate } from "./formatDates";

/**
 * The state of a meeting that has its `report` attached. It is derived on the phone, so that it is right
 * while the meeting or its report is still in the outbox.
 */
export function getMeetingState({ status, issuesFound, report }) {
  if (status === "voided") return "voided";
  if (!issuesFound) return "no_issues";
  if (!report) return "open";
  if (report.status === "filed") return "filed";
  return report.noReportReason ? "no_report_needed" : "draft";
}

/** The params of the PrintPreview route for a meeting's two interview records. */
export function buildMeetingPrintParams(meetingId) {
  return { path: `/meetings/${meetingId}/document`, title: i18n.t("meetings:record") };
}

/** The text under `upcomingKey` until `dueDate` has passed, and the past-tense text after it. */
export function formatMeetingDueDate(dueDate, upcomingKey) {
  return i18n.t(countDaysUntil(dueDate) < 0 ? "meetings:wasDue" : upcomingKey, { date: formatDate(dueDate) });
}
