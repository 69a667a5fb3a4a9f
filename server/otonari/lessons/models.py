from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from otonari.core.clock import get_now
from otonari.core.orm import Record
from otonari.users.models import map_display_name

# A call is a mesh, in which every phone sends its audio to every other phone.
MAX_LESSON_CAPACITY = 15
ROOM_OPENING_LEAD_TIME = timedelta(minutes=10)


class LessonStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class LessonEnrollment(Record):
    __tablename__ = "lesson_enrollments"
    __table_args__ = (UniqueConstraint("lesson_id", "worker_id"),)

    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"), index=True)
    # When the worker first entered the room.
    attended_at: Mapped[datetime | None]

    worker_name: Mapped[str] = map_display_name(worker_id)


class Lesson(Record):
    __tablename__ = "lessons"
    __table_args__ = (
        CheckConstraint("enrollment_count BETWEEN 0 AND capacity", name="within_capacity"),
        Index(None, "org_id", "starts_at", "id"),
        Index(None, "teacher_id", "starts_at", "id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    # Shared by the lessons of one weekly series.
    series_id: Mapped[UUID | None]
    # Null means the default title, which each reader sees in their own language.
    title: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime] = mapped_column(index=True)
    duration_min: Mapped[int]
    # Null after the teacher lost access, until staff choose another.
    teacher_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    video_room_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    capacity: Mapped[int]
    # Written only under the lesson's row lock.
    enrollment_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[LessonStatus] = mapped_column(default=LessonStatus.SCHEDULED)

    teacher_name: Mapped[str | None] = map_display_name(teacher_id)
    enrollments: Mapped[list[LessonEnrollment]] = relationship(viewonly=True, lazy="raise")
    # JSON, loaded only by select_lessons_with_enrollments, which hides other workers from a worker.
    visible_enrollments: Mapped[list[dict[str, Any]]] = query_expression()

    @property
    def opens_at(self) -> datetime:
        return self.starts_at - ROOM_OPENING_LEAD_TIME

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)

    @property
    def has_ended(self) -> bool:
        return self.ends_at <= get_now()

    @property
    def worker_ids(self) -> list[str]:
        return [enrollment["worker_id"] for enrollment in self.visible_enrollments]
