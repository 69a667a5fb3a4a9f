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
