from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from otonari.chat.schemas import MessageText
from otonari.core.pagination import PageQuery
from otonari.core.schemas import CreateSchema, DisplayName, Name, ResponseSchema


class AnnouncementAudience(StrEnum):
    ALL = "all"
    ASSIGNED = "assigned"
    SELECTED = "selected"


class AnnouncementCreate(CreateSchema):
    audience: AnnouncementAudience
    worker_ids: list[UUID] = Field(
        default_factory=list, max_length=10_000, description="Used when `audience` is `selected`."
    )
    template_key: Name | None = None
    body: MessageText | None = None


class AnnouncementResponse(ResponseSchema):
    id: UUID
    sender_id: UUID
    sender_name: DisplayName
    template_key: str | None
    body: str | None
    recipient_count: int
    read_count: int
    read_at: datetime | None = Field(description="When the calling worker read it. Null for staff.")
    created_at: datetime


class RecipientListQuery(PageQuery):
    has_read: bool


class RecipientResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName
    phone: str | None
    first_signed_in_at: datetime | None
