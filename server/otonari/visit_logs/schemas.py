import datetime
from uuid import UUID

from otonari.buddies.schemas import SupporterRecordResponse
from otonari.core.pagination import PageQuery
from otonari.core.schemas import UNSET, CreateSchema, Date, LongText, UpdateSchema


class VisitLogListQuery(PageQuery):
    worker_id: UUID | None = None


class VisitLogCreate(CreateSchema):
    worker_id: UUID
    request_id: UUID | None = None
    date: Date
    note: LongText = ""


class VisitLogUpdate(UpdateSchema):
    date: Date = UNSET
    note: LongText = UNSET


class VisitLogResponse(SupporterRecordResponse):
    request_id: UUID | None
    date: datetime.date
    note: str
