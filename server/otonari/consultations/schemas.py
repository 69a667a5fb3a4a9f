from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from otonari.consultations.models import ConsultationChannel, ConsultationStatus, ConsultationTopic
from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    DateTime,
    DisplayName,
    LongText,
    Name,
    RequiredLongText,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)


class ConsultationListQuery(PageQuery):
    worker_id: UUID | None = None
    status: ConsultationStatus | None = None


class ConsultationCreate(CreateSchema):
    worker_id: UUID
    topic: ConsultationTopic
    statement_keys: list[Name] = Field(default_factory=list, max_length=10)
    message: LongText = ""
    sole_reader_id: UUID | None = None
    channel: Literal[ConsultationChannel.PHONE, ConsultationChannel.IN_PERSON] | None = Field(
        default=None, description="Required from staff; not allowed from a worker."
    )
    received_at: DateTime | None = Field(default=None, description="Staff only. Defaults to now.")


class ConsultationUpdate(UpdateSchema):
    """A worker may change `soleReaderId` only, and staff the other fields only."""

    status: Literal[ConsultationStatus.RESOLVED] = UNSET
    result: RequiredLongText = UNSET
    referred_to: ShortText = UNSET
    sole_reader_id: UUID | None = None


class ConsultationResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    topic: ConsultationTopic
    statement_keys: list[str]
    message: str
    channel: ConsultationChannel
    received_at: datetime
    sole_reader_id: UUID | None
    sole_reader_name: DisplayName | None
    is_sole_reader_inactive: bool
    status: ConsultationStatus
    result: str
    referred_to: str
    handled_by_name: DisplayName | None
    resolved_at: datetime | None


class ConsultationCountsResponse(ResponseSchema):
    open: int


class ReaderListQuery(PageQuery):
    worker_id: UUID


class ReaderResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName


class ReplyListQuery(PageQuery):
    consultation_id: UUID


class ConsultationReplyCreate(CreateSchema):
    consultation_id: UUID
    message: RequiredLongText


class ConsultationReplyResponse(ResponseSchema):
    id: UUID
    consultation_id: UUID
    author_id: UUID
    author_name: DisplayName
    message: str
    created_at: datetime
