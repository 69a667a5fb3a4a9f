from datetime import date
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    DisplayName,
    LongText,
    ResponseSchema,
    UpdateSchema,
)
from otonari.deadlines.models import DeadlineKind


class DeadlineListQuery(PageQuery):
    worker_id: UUID | None = None
    is_closed: bool | None = None
    due_on: Date | None = None


class DeadlineCreate(CreateSchema):
    """A change to the support plan, which is a document that the product does not hold."""

    # Null if the change concerns every worker.
    worker_id: UUID | None = None
    trigger_date: Date
    note: LongText = ""


class DeadlineUpdate(UpdateSchema):
    # Null reopens the deadline.
    closed_on: Date | None = None
    note: LongText = UNSET


class DeadlineResponse(ResponseSchema):
    id: UUID
    worker_id: UUID | None
    worker_name: DisplayName | None
    kind: DeadlineKind
    trigger_date: date
    opens_on: date
    due_on: date
    closed_on: date | None
    closed_by_name: DisplayName | None
    note: str


class DeadlineSummaryResponse(ResponseSchema):
    """Covers the open deadlines whose filing window has started."""

    open_count: int
    next_deadline: DeadlineResponse | None
