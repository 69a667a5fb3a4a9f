from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from otonari.cases.service import publish_case_change
from otonari.core.clock import to_japan_date
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.deadlines.models import DeadlineKind
from otonari.deadlines.service import sync_deadline
from otonari.meetings.interview_changes import apply_interviews, lock_covered_workers
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.meetings.queries import select_visible_meetings
from otonari.meetings.schemas import MeetingCreate, MeetingInterviews, MeetingUpdate
from otonari.self_checks.service import attach_self_checks, detach_self_checks
from otonari.tasks.models import OPEN_TASK_STATUSES, DutyCategory, SupportTask, TaskStatus
from otonari.tasks.queries import select_visible_tasks
from otonari.tasks.service import change_task_status
from otonari.users.models import User
from otonari.violation_reports.models import ViolationReport
from otonari.workers.meeting_status import refresh_meeting_status
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers

AFFECTED_RESOURCES = ("meetings", "workers", "supervisor-interviews", "self-checks")
INTERVIEW_FIELDS = tuple(MeetingInterviews.model_fields)
# A booking further than this from held_at is for another quarter's meeting.
BOOKING_MATCH_WINDOW = timedelta(days=30)


async def lock_meeting(transaction: Transaction, staff: User, meeting_id: UUID) -> tuple[Worker, Meeting]:
    """Load an editable meeting under its worker's row lock, which serialises all meeting writes."""
    meeting = await get_record(transaction, select_visible_meetings(staff), meeting_id)
    worker = await lock_record(transaction, select_visible_workers(staff), meeting.worker_id)
    await transaction.refresh(meeting)
    if meeting.status == MeetingStatus.VOIDED:
        raise ConflictError("meeting_voided")
    return worker, meeting


def check_meeting_fields(meeting: Meeting) -> None:
    check_not_in_future(meeting.held_at, field="held_at")
    if meeting.report_needed and not meeting.issues_found:
        raise InvalidValueError("report_requires_issues", field="report_needed")
    if meeting.report_id and not meeting.issues_found:
        raise ConflictError("meeting_has_report", field="issues_found")


def derive_meeting_status(meeting: Meeting) -> MeetingStatus:
    return MeetingStatus.OPEN if meeting.issues_found and not meeting.report_id else MeetingStatus.CLOSED


async def sync_breach_deadline(
    transaction: Transaction, staff: User, worker: Worker, meeting: Meeting
) -> None:
    """The deadline to notify a breach counts from the meeting at which it was found."""
    is_breach = await transaction.scalar(
        select(ViolationReport.is_breach).where(ViolationReport.meeting_id == meeting.id)
    )
    found_on = (
        to_japan_date(meeting.held_at) if is_breach and meeting.status != MeetingStatus.VOIDED else None
    )
    await sync_deadline(transaction, staff, DeadlineKind.BREACH, worker, meeting.id, found_on)


async def find_booking(transaction: Transaction, staff: User, body: MeetingCreate) -> SupportTask | None:
    statement = select_visible_tasks(staff).where(
        SupportTask.worker_id == body.worker_id, SupportTask.category == DutyCategory.MEETING
    )
    if body.task_id:
        return await lock_record(transaction, statement, body.task_id)
    earliest, latest = body.held_at - BOOKING_MATCH_WINDOW, body.held_at + BOOKING_MATCH_WINDOW
    return await transaction.scalar(
        statement.where(
            SupportTask.status.in_(OPEN_TASK_STATUSES), SupportTask.scheduled_at.between(earliest, latest)
        )
        .order_by(SupportTask.scheduled_at)
        .limit(1)
        .with_for_update(of=SupportTask)
    )


async def create_meeting(transaction: Transaction, staff: User, body: MeetingCreate) -> Meeting:
    worker = await lock_record(transaction, select_visible_workers(staff), body.worker_id)
    meeting = Meeting(
        **body.get_values("task_id", *INTERVIEW_FIELDS), org_id=worker.org_id, recorded_by_id=staff.id
    )
    await apply_interviews(transaction, staff, worker, meeting, body)
    meeting.issues_found |= meeting.has_compliance_problem
    check_meeting_fields(meeting)
    meeting.status = derive_meeting_status(meeting)
    booking = await find_booking(transaction, staff, body)
    if booking and booking.status in OPEN_TASK_STATUSES:
        meeting.task_id = booking.id
        change_task_status(transaction, staff, booking, TaskStatus.DONE)
    transaction.add(meeting)
    await attach_self_checks(transaction, meeting)
    await refresh_meeting_status(transaction, worker)
    publish_case_change(transaction, staff, meeting, "meeting_recorded", AFFECTED_RESOURCES)
    return meeting


async def void_meeting(transaction: Transaction, staff: User, meeting: Meeting) -> None:
    meeting.status = MeetingStatus.VOIDED
    await detach_self_checks(transaction, meeting)
    if meeting.task_id:
        booking = await lock_record(transaction, select_visible_tasks(staff), meeting.task_id)
        if booking.status == TaskStatus.DONE:
            change_task_status(transaction, staff, booking, TaskStatus.PLANNED)


async def propagate_interview_correction(transaction: Transaction, staff: User, meeting: Meeting) -> None:
    """Update the other meetings that refer to the corrected supervisor interview of `meeting`."""
    other_meeting_ids = await transaction.scalars(
        select_visible_meetings(staff)
        .with_only_columns(Meeting.id)
        .where(
            Meeting.supervisor_interview_id == meeting.supervisor_interview_id,
            Meeting.id != meeting.id,
            Meeting.status != MeetingStatus.VOIDED,
        )
    )
    for other_meeting_id in other_meeting_ids.all():
        worker, other_meeting = await lock_meeting(transaction, staff, other_meeting_id)
        other_meeting.issues_found |= other_meeting.has_compliance_problem
        other_meeting.status = derive_meeting_status(other_meeting)
        other_meeting.correction_reason = meeting.correction_reason
        await refresh_meeting_status(transaction, worker)
        details = {"fields": ["supervisor_interview"], "reason": meeting.correction_reason}
        publish_case_change(
            transaction, staff, other_meeting, "meeting_corrected", AFFECTED_RESOURCES, **details
        )


async def update_meeting(
    transaction: Transaction, staff: User, meeting_id: UUID, body: MeetingUpdate
) -> None:
    if body.supervisor_interview:
        await lock_covered_workers(transaction, staff, meeting_id)
    worker, meeting = await lock_meeting(transaction, staff, meeting_id)
    # The base value of an interview has the shape of its request body.
    check_edit_conflict(MeetingCreate.model_validate(meeting, from_attributes=True), body)
    previous_interview = meeting.supervisor_interview
    # This flushes, so it precedes the unchecked changes to the meeting's own fields.
    interview_changes = await apply_interviews(transaction, staff, worker, meeting, body)
    changed_fields = apply_changes(
        meeting, body.get_changes("status", "correction_reason", *INTERVIEW_FIELDS)
    )
    for field, change in interview_changes.items():
        # Adding a missing interview completes the record, so it needs no correction_reason.
        if change == "added":
            publish_case_change(
                transaction, staff, meeting, "interview_added", AFFECTED_RESOURCES, fields=[field]
            )
        else:
            changed_fields.append(field)
    meeting.issues_found |= meeting.has_compliance_problem
    check_meeting_fields(meeting)
    meeting.status = derive_meeting_status(meeting)
    if body.status == MeetingStatus.CLOSED and meeting.status == MeetingStatus.OPEN:
        raise ConflictError("meeting_requires_report", field="status")
    is_voiding = body.status == MeetingStatus.VOIDED
    if not changed_fields and not is_voiding:
        await refresh_meeting_status(transaction, worker)
        return
    if not body.correction_reason:
        raise InvalidValueError("value_required", field="correction_reason")

    meeting.correction_reason = body.correction_reason
    if is_voiding:
        await void_meeting(transaction, staff, meeting)
    await refresh_meeting_status(transaction, worker)
    if meeting.report_id:
        await sync_breach_deadline(transaction, staff, worker, meeting)
    if "supervisor_interview" in changed_fields and meeting.supervisor_interview is previous_interview:
        await propagate_interview_correction(transaction, staff, meeting)
    action = "meeting_voided" if is_voiding else "meeting_corrected"
    publish_case_change(
        transaction,
        staff,
        meeting,
        action,
        AFFECTED_RESOURCES,
        fields=changed_fields,
        reason=body.correction_reason,
    )
