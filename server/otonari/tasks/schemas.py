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
from otonari.tasks.models import DutyCategory, GuidanceFormat, TaskStatus, TransportDirection


class TaskListQuery(PageQuery):
    worker_id: UUID | None = None
    date_from: Date | None = None
    date_to: Date | None = None


class TaskCreate(CreateSchema):
    worker_id: UUID
    category: DutyCategory
    template_key: Name | None = None
    title: Name | None = None
    notes: LongText | None = None
    scheduled_at: DateTime
    place: Name | None = None
    assignee_id: UUID | None = None
    guidance_format: GuidanceFormat | None = None
    transport_direction: TransportDirection | None = None


class TaskUpdate(UpdateSchema):
    title: Name | None = None
    notes: LongText | None = None
    scheduled_at: DateTime = UNSET
    place: Name | None = None
    assignee_id: UUID | None = None
    guidance_format: GuidanceFormat = UNSET
    transport_direction: TransportDirection = UNSET
    security_gate_confirmed: bool = UNSET
    status: TaskStatus = UNSET
    outcome: LongText | None = None


class TaskResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    category: DutyCategory
    template_key: str | None
    title: str | None
    notes: str | None
    scheduled_at: datetime
    place: str | None
    assignee_id: UUID | None
    assignee_name: DisplayName | None
    guidance_format: GuidanceFormat | None
    video_room_id: UUID | None
    transport_direction: TransportDirection | None
    security_gate_confirmed: bool
    status: TaskStatus
    outcome: str | None
    closed_by_name: DisplayName | None
    closed_at: datetime | None
    updated_at: datetime
