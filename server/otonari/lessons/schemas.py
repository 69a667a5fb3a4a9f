from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    DateTime,
    DisplayName,
    LongText,
    Name,
    RequestSchema,
    ResponseSchema,
    UpdateSchema,
)
from otonari.lessons.models import MAX_LESSON_CAPACITY, LessonStatus

MAX_DURATION_MIN = 240

Capacity = Annotated[int, Field(ge=1, le=MAX_LESSON_CAPACITY)]
DurationMin = Annotated[int, Field(ge=5, le=MAX_DURATION_MIN)]


class LessonListQuery(PageQuery):
    period: Literal["upcoming", "past"] = "upcoming"


class LessonCreate(CreateSchema):
    title: Name | None = None
    notes: LongText = ""
    starts_at: DateTime
    duration_min: DurationMin
    teacher_id: UUID
    capacity: Capacity
    week_count: int = Field(default=1, ge=1, le=26, description="More than 1 creates a weekly series.")


class LessonUpdate(UpdateSchema):
    title: Name | None = None
    notes: LongText = UNSET
    starts_at: DateTime = UNSET
    duration_min: DurationMin = UNSET
    teacher_id: UUID = UNSET
    capacity: Capacity = UNSET


class LessonCancellation(RequestSchema):
    includes_later_weeks: bool = False


class EnrollmentResponse(ResponseSchema):
    worker_id: UUID
    worker_name: DisplayName
    attended_at: datetime | None


class LessonResponse(ResponseSchema):
    """For a worker, `workerIds` and `enrollments` hold their own enrollment only."""

    id: UUID
    series_id: UUID | None
    title: str | None
    notes: str
    starts_at: datetime
    duration_min: int
    teacher_id: UUID | None
    teacher_name: DisplayName | None
    video_room_id: UUID
    capacity: int
    enrollment_count: int
    status: LessonStatus
    worker_ids: list[UUID]
    enrollments: list[EnrollmentResponse] = Field(validation_alias="visible_enrollments")
