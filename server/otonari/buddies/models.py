from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from otonari.cases.models import CaseRecord
from otonari.users.models import map_display_name


class PairStatus(StrEnum):
    REQUESTED = "requested"
    ACTIVE = "active"
    ENDED = "ended"


class SupporterRecord(CaseRecord):
    """A case record that one supporter can read too."""

    __abstract__ = True

    supporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    @declared_attr
    @classmethod
    def supporter_name(cls) -> Mapped[str]:
        return map_display_name(cls.supporter_id)


class BuddyPair(SupporterRecord):
    __tablename__ = "buddy_pairs"
    __table_args__ = (
        Index("uq_buddy_pairs_active", "worker_id", unique=True, postgresql_where=text("status = 'active'")),
        Index(None, "org_id", "status", "created_at", "id"),
        Index(None, "worker_id", "created_at", "id"),
        Index(None, "supporter_id", "status", "org_id"),
    )

    status: Mapped[PairStatus] = mapped_column(default=PairStatus.REQUESTED)
    # Null on an ended pair means that the proposal was declined or withdrawn.
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
