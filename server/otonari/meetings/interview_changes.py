"""Applies the interviews in a meeting's request body."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select

from otonari.core.clock import to_japan_date
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.runtime import Transaction
from otonari.interviews.models import InterviewKind
from otonari.interviews.service import (
    build_interview,
    correct_interview,
    get_interviewer_role,
    share_interview,
)
from otonari.meetings.models import Meeting
from otonari.meetings.queries import select_visible_meetings
from otonari.meetings.schemas import MeetingCreate, MeetingUpdate
from otonari.users.models import User
from otonari.workers.models import Worker

InterviewChange = Literal["added", "corrected"]


async def apply_interviews(
    transaction: Transaction,
    staff: User,
    worker: Worker,
    meeting: Meeting,
    body: MeetingCreate | MeetingUpdate,
) -> dict[str, InterviewChange]:
    """Return the change of each interview field that changed. A removal counts as a correction."""
    if body.supervisor_interview and body.supervisor_interview_id:
        raise InvalidValueError("bad_request", field="supervisor_interview_id")
    changes: dict[str, InterviewChange] = {}
    role = None
    for kind in InterviewKind:
        field = f"{kind}_interview"
        stored_interview, interview_body = getattr(meeting, field), getattr(body, field)
        interview = stored_interview
        if kind == InterviewKind.SUPERVISOR and body.supervisor_interview_id:
            meeting_date = to_japan_date(body.held_at or meeting.held_at)
            interview = await share_interview(transaction, worker, meeting_date, body.supervisor_interview_id)
        elif interview_body and stored_interview and interview_body.id == stored_interview.id:
            if correct_interview(stored_interview, interview_body):
                changes[field] = "corrected"
        elif interview_body:
            if any(other.id == interview_body.id for other in meeting.interviews):
                raise ConflictError("duplicate_record", field=field)
            role = role or await get_interviewer_role(transaction, staff)
            interview = build_interview(staff, role, worker, kind, interview_body)
        elif field in body.model_fields_set:
            interview = None
        if interview is not stored_interview:
            setattr(meeting, field, interview)
            changes[field] = "corrected" if stored_interview else "added"
    return changes


async def lock_covered_workers(transaction: Transaction, staff: User, meeting_id: UUID) -> None:
    """Lock the workers who share the meeting's supervisor interview, in id order to prevent a deadlock."""
    meetings = select_visible_meetings(staff)
    interview_id = meetings.with_only_columns(Meeting.supervisor_interview_id).where(Meeting.id == meeting_id)
    worker_ids = meetings.with_only_columns(Meeting.worker_id).where(
        Meeting.supervisor_interview_id == interview_id.correlate(None).scalar_subquery()
    )
    await transaction.execute(
        select(Worker.id).where(Worker.id.in_(worker_ids)).order_by(Worker.id).with_for_update(key_share=True)
    )
