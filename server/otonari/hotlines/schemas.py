from datetime import date
from uuid import UUID

from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    Name,
    Phone,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)
from otonari.hotlines.models import HotlineTopic


class HotlineCreate(CreateSchema):
    name: Name
    topic: HotlineTopic
    phone: Phone
    note: ShortText = ""
    checked_on: Date | None = None


class HotlineUpdate(UpdateSchema):
    name: Name = UNSET
    topic: HotlineTopic = UNSET
    phone: Phone = UNSET
    note: ShortText = UNSET
    checked_on: Date | None = None


class HotlineResponse(ResponseSchema):
    id: UUID
    name: str
    topic: HotlineTopic
    phone: str
    note: str
    checked_on: date | None
