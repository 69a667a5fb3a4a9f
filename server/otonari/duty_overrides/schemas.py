from datetime import date
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import CreateSchema, Date, LongText, ResponseSchema
from otonari.duty_overrides.models import DutyOverrideKind
from otonari.tasks.models import DutyCategory


class DutyOverrideListQuery(PageQuery):
    worker_id: UUID


class DutyOverrideCreate(CreateSchema):
    worker_id: UUID
    category: DutyCategory
    kind: DutyOverrideKind
    completed_on: Date | None = None
    reason: LongText = ""


class DutyOverrideResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    category: DutyCategory
    kind: DutyOverrideKind
    completed_on: date | None
    reason: str
