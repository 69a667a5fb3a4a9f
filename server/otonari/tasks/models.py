from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, DateTime, ForeignKey, Index, case, func, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from otonari.cases.models import CaseRecord
from otonari.users.models import map_display_name


class DutyCategory(StrEnum):
    GUIDANCE = "guidance"
    TRANSPORT = "transport"
    HOUSING = "housing"
    ORIENTATION = "orientation"
    PROCEDURES = "procedures"
    JAPANESE = "japanese"
    EXCHANGE = "exchange"
    JOB_CHANGE = "job_change"
    MEETING = "meeting"


class TaskStatus(StrEnum):
    PLANNED = "planned"
    CONFIRMED = "confirmed"
    DONE = "done"
    CANCELLED = "cancelled"


class GuidanceFormat(StrEnum):
    IN_PERSON = "in_person"
    VIDEO = "video"


class TransportDirection(StrEnum):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"


OPEN_TASK_STATUSES = (TaskStatus.PLANNED, TaskStatus.CONFIRMED)
# Literal SQL: a prepared statement can use a partial index only if its condition has no parameters.
IS_BOOKED_MEETING = text("category = 'meeting' AND status IN ('planned', 'confirmed')")


class SupportTask(CaseRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("title IS NOT NULL OR template_key IS NOT NULL", name="has_title"),
        CheckConstraint("category <> 'transport' OR place IS NOT NULL", name="transport_has_place"),
        Index(None, "org_id", "scheduled_at", "id"),
        Index(None, "worker_id", "scheduled_at", "id"),
        Index(None, "assignee_id", "scheduled_at", "id"),
        Index("ix_tasks_booked_meetings", "worker_id", "scheduled_at", postgresql_where=IS_BOOKED_MEETING),
    )

    category: Mapped[DutyCategory]
    template_key: Mapped[str | None]
    # Null means the template's text, which each reader sees in their own language.
    title: Mapped[str | None]
    notes: Mapped[str | None]
    scheduled_at: Mapped[datetime] = mapped_column()
    place: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    guidance_format: Mapped[GuidanceFormat | None]
    video_room_id: Mapped[UUID | None] = mapped_column(unique=True)
    transport_direction: Mapped[TransportDirection | None]
    security_gate_confirmed: Mapped[bool] = mapped_column(default=False)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.PLANNED)
    outcome: Mapped[str | None]
    # Who marked the task done or cancelled, and when.
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None] = mapped_column()

    assignee_name: Mapped[str | None] = map_display_name(assignee_id)
    closed_by_name: Mapped[str | None] = map_display_name(closed_by_id)
    # scheduled_at, or closed_at for a task that was done before its scheduled time. LEAST ignores NULL.
    effective_at: Mapped[datetime] = column_property(
        func.least(scheduled_at, case((status == TaskStatus.DONE, closed_at)), type_=DateTime(timezone=True))
    )
