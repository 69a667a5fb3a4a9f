from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord


class SelfCheckAudience(StrEnum):
    BOTH = "both"
    ASSIGNED_STAFF = "assigned_staff"
    SUPPORT_LEAD = "support_lead"


class SelfCheck(CaseRecord):
    """The worker's own answers to the interview items, given before a meeting."""

    __tablename__ = "self_checks"
    __table_args__ = (
        CheckConstraint("(audience = 'both') = (recipient_id IS NULL)", name="recipient_by_audience"),
        Index(None, "worker_id", "created_at", "id"),
    )

    # {item: {"has_problem": bool, "details": str}} for the items that the worker answered.
    answers: Mapped[dict[str, Any]]
    language: Mapped[str]
    audience: Mapped[SelfCheckAudience]
    # A sole recipient is stored by id, so that reassigning the case does not widen the audience.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Null until the meeting that follows is recorded.
    meeting_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetings.id"))
