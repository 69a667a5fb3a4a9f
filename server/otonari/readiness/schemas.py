import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AliasPath, Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import DisplayName, ResponseSchema
from otonari.tasks.models import DutyCategory


class GapKind(StrEnum):
    """In the order of urgency."""

    DEADLINE_OVERDUE = "deadline_overdue"
    MEETING_OVERDUE = "meeting_overdue"
    REPORT_PENDING = "report_pending"
    INTERVIEW_MISSING = "interview_missing"
    BRIEFING_UNSIGNED = "briefing_unsigned"
    DUTIES_UNRECORDED = "duties_unrecorded"
    RESIDENCE_INCOMPLETE = "residence_incomplete"
    HOUSING_MISSING = "housing_missing"
    ARRIVAL_DATE_MISSING = "arrival_date_missing"


class ReadinessListQuery(PageQuery):
    worker_id: UUID | None = None


class GapResponse(ResponseSchema):
    kind: GapKind
    # The deadline, meeting or task that has the gap, or else the worker.
    record_id: UUID
    date: datetime.date | None
    categories: list[DutyCategory]


class WorkerReadinessResponse(ResponseSchema):
    id: UUID
    case_number: str
    display_name: DisplayName = Field(validation_alias=AliasPath("user", "display_name"))
    employer_name: str
    gaps: list[GapResponse] = Field(default_factory=list)


class ReadinessSummaryResponse(ResponseSchema):
    worker_count: int
    ready_count: int
