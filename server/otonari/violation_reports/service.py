from uuid import UUID

from otonari.cases.service import publish_case_change
from otonari.core.clock import to_japan_date
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.meetings.service import lock_meeting, sync_breach_deadline
from otonari.users.models import User
from otonari.violation_reports.breach_rules import check_breach_fields
from otonari.violation_reports.models import ReportStatus, ViolationReport
from otonari.violation_reports.queries import select_visible_reports
from otonari.violation_reports.schemas import ViolationReportCreate, ViolationReportUpdate
from otonari.workers.meeting_status import refresh_meeting_status

AFFECTED_RESOURCES = ("violation-reports", "meetings", "workers")


def check_filing_date(report: ViolationReport, meeting: Meeting) -> None:
    if report.status == ReportStatus.DRAFT:
        return
    if report.filed_at is None:
        raise InvalidValueError("value_required", field="filed_at")
    check_not_in_future(report.filed_at, field="filed_at")
    if report.filed_at < to_japan_date(meeting.held_at):
        raise InvalidValueError("filed_before_meeting", field="filed_at")


async def create_report(
    transaction: Transaction, staff: User, body: ViolationReportCreate
) -> ViolationReport:
    worker, meeting = await lock_meeting(transaction, staff, body.meeting_id)
    if not meeting.issues_found:
        raise ConflictError("meeting_has_no_issues")
    if meeting.report_id:
        raise ConflictError("meeting_has_report")
    report = ViolationReport(**body.get_values(), worker_id=worker.id, org_id=worker.org_id)
    check_filing_date(report, meeting)
    check_breach_fields(report)
    transaction.add(report)
    meeting.status = MeetingStatus.CLOSED
    await refresh_meeting_status(transaction, worker)
    await sync_breach_deadline(transaction, staff, worker, meeting)
    publish_case_change(
        transaction, staff, report, "report_created", AFFECTED_RESOURCES, status=report.status
    )
    return report


async def update_report(
    transaction: Transaction, staff: User, report_id: UUID, body: ViolationReportUpdate
) -> None:
    report = await get_record(transaction, select_visible_reports(staff), report_id)
    worker, meeting = await lock_meeting(transaction, staff, report.meeting_id)
    await transaction.refresh(report)
    check_edit_conflict(report, body)
    if report.status == ReportStatus.FILED and body.status == ReportStatus.DRAFT:
        raise ConflictError("report_already_filed", field="status")
    changed_fields = apply_changes(report, body.get_changes())
    check_filing_date(report, meeting)
    check_breach_fields(report)
    await refresh_meeting_status(transaction, worker)
    await sync_breach_deadline(transaction, staff, worker, meeting)
    publish_case_change(
        transaction, staff, report, "report_updated", AFFECTED_RESOURCES, fields=changed_fields
    )
