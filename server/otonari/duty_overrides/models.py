from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord
from otonari.tasks.models import DutyCategory


class DutyOverrideKind(StrEnum):
    COMPLETED_EARLIER = "completed_earlier"
    NOT_APPLICABLE = "not_applicable"


class DutyOverride(CaseRecord):
    """Sets the checklist status of a duty that has no task."""

    __tablename__ = "duty_overrides"
    __table_args__ = (
        UniqueConstraint("worker_id", "category"),
        CheckConstraint("kind <> 'completed_earlier' OR completed_on IS NOT NULL", name="has_date"),
        CheckConstraint("kind <> 'not_applicable' OR reason <> ''", name="has_reason"),
    )

    category: Mapped[DutyCategory]
    kind: Mapped[DutyOverrideKind]
    completed_on: Mapped[date | None]
    reason: Mapped[str] = mapped_column(default="")
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
