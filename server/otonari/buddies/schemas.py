from datetime import datetime
from typing import Literal
from uuid import UUID

from otonari.buddies.models import PairStatus
from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import CreateSchema, DisplayName, RequestSchema, ResponseSchema, ShortText


class PairListQuery(PageQuery):
    worker_id: UUID | None = None
    status: PairStatus | None = None


class PairCreate(CreateSchema):
    worker_id: UUID
    supporter_id: UUID


class PairUpdate(RequestSchema):
    status: Literal[PairStatus.ACTIVE, PairStatus.ENDED]


class SupporterRecordResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    supporter_id: UUID
    supporter_name: DisplayName
    created_at: datetime


class PairResponse(SupporterRecordResponse):
    status: PairStatus
    started_at: datetime | None
    ended_at: datetime | None
    worker_language: str | None
    worker_nationality: str | None
    supporter_area: str | None
    supporter_languages: list[str] | None
    supporter_phone: str | None


class BuddyCandidateListQuery(PageQuery):
    search: ShortText = ""
    language: Language | None = None
    is_unpaired: bool = False


class BuddyCandidateResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName
    area: str
    languages: list[str]
    buddy_count: int
    is_suspended: bool
