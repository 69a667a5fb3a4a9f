from datetime import datetime
from typing import Literal
from uuid import UUID

from otonari.accompany_requests.models import AccompanyStatus, PurposeKey
from otonari.buddies.schemas import SupporterRecordResponse
from otonari.core.pagination import PageQuery
from otonari.core.schemas import CreateSchema, DateTime, ShortText, UpdateSchema


class AccompanyRequestListQuery(PageQuery):
    worker_id: UUID | None = None
    event_id: UUID | None = None
    is_escalated: bool = False


class AccompanyRequestCreate(CreateSchema):
    """With `eventId`, the event supplies the date, and the meeting point unless one is given."""

    purpose_key: PurposeKey | None = None
    event_id: UUID | None = None
    purpose: ShortText = ""
    date: DateTime | None = None
    meeting_point: ShortText = ""


class AccompanyRequestUpdate(UpdateSchema):
    status: Literal[AccompanyStatus.ACCEPTED, AccompanyStatus.DECLINED, AccompanyStatus.CANCELLED]


class AccompanyRequestResponse(SupporterRecordResponse):
    purpose_key: PurposeKey | None
    event_id: UUID | None
    event_title: str | None
    purpose: str
    date: datetime
    meeting_point: str
    status: AccompanyStatus
    escalated_at: datetime | None
