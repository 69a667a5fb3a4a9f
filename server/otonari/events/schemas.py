from datetime import datetime
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    DateTime,
    DisplayName,
    LongText,
    Name,
    ResponseSchema,
    UpdateSchema,
)
from otonari.events.models import EventKind


class EventListQuery(PageQuery):
    date_from: Date | None = None
    date_to: Date | None = None
    kind: EventKind | None = None


class EventCreate(CreateSchema):
    title: Name
    date: DateTime
    place: Name
    kind: EventKind
    description: LongText = ""


class EventUpdate(UpdateSchema):
    title: Name = UNSET
    date: DateTime = UNSET
    place: Name = UNSET
    kind: EventKind = UNSET
    description: LongText = UNSET
    is_cancelled: bool = UNSET


class EventResponse(ResponseSchema):
    id: UUID
    title: str
    date: datetime
    place: str
    kind: EventKind
    description: str
    is_cancelled: bool
    created_by: UUID
    created_by_name: DisplayName
    org_id: UUID | None
