from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    DateTime,
    DisplayName,
    LongText,
    RequestSchema,
    RequiredLongText,
    ResponseSchema,
    UpdateSchema,
)
from otonari.core.validation import remove_duplicates
from otonari.interviews.schemas import (
    InterviewInput,
    InterviewResponse,
    SupervisorInterviewInput,
    SupervisorInterviewResponse,
)
from otonari.meetings.models import MeetingStatus

Attendee = Literal["worker", "supervisor"]


Attendees = Annotated[list[Attendee], Field(min_length=1), AfterValidator(remove_duplicates)]


class MeetingListQuery(PageQuery):
    worker_id: UUID | None = None


class MeetingInterviews(RequestSchema):
    worker_interview: InterviewInput | None = None
    supervisor_interview: SupervisorInterviewInput | None = None
    supervisor_interview_id: UUID | None = Field(
        default=None, description="An existing interview that also covers this worker, in place of a new one."
    )


class MeetingCreate(CreateSchema, MeetingInterviews):
    worker_id: UUID
    task_id: UUID | None = None
    held_at: DateTime
    attendees: Attendees
    summary: LongText = ""
    issues_found: bool = False
    report_needed: bool = False


class MeetingUpdate(UpdateSchema, MeetingInterviews):
    held_at: DateTime = UNSET
    attendees: Attendees = UNSET
    summary: LongText = UNSET
    issues_found: bool = UNSET
    report_needed: bool = UNSET
    status: Literal[MeetingStatus.CLOSED, MeetingStatus.VOIDED] = UNSET
    correction_reason: RequiredLongText = UNSET


class WorkerMeetingResponse(ResponseSchema):
    """The fields that the worker may read."""

    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    held_at: datetime
    attendees: list[Attendee]
    summary: str
    recorded_by_name: DisplayName
    worker_interview: InterviewResponse | None


class MeetingResponse(WorkerMeetingResponse):
    issues_found: bool
    report_needed: bool
    report_id: UUID | None
    status: MeetingStatus
    correction_reason: str | None
    task_id: UUID | None
    supervisor_interview: SupervisorInterviewResponse | None
