from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.confidential import ConfidentialRecord


class SelfCheck(ConfidentialRecord):
    """The worker's own answers to the interview items, given before a meeting."""

    __tablename__ = "self_checks"
    __table_args__ = (Index(None, "worker_id", "created_at", "id"),)

    # {item: {"has_problem": bool, "details": str}} for the items that the worker answered.
    answers: Mapped[dict[str, Any]]
    # The language of the details.
    language: Mapped[str]
    # Null until the meeting that follows is recorded.
    meeting_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetings.id"))
