from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select, text
from sqlalchemy.orm import (
    Mapped,
    MappedSQLExpression,
    column_property,
    declared_attr,
    mapped_column,
    query_expression,
)

from otonari.cases.models import CaseRecord
from otonari.supporters.models import SupporterProfile
from otonari.users.models import User, map_display_name
from otonari.workers.models import Worker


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
        Index(None, "org_id", "supporter_id", postgresql_where=text("status = 'active'")),
        Index(None, "worker_id", "created_at", "id"),
        Index(None, "supporter_id", "status", "org_id"),
    )

    status: Mapped[PairStatus] = mapped_column(default=PairStatus.REQUESTED)
    # Null on an ended pair means that the proposal was declined or withdrawn.
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Loaded for staff only, by select_pair_details.
    supporter_phone: Mapped[str | None] = query_expression()


def map_until_ended(column: Any, user_id: Any) -> MappedSQLExpression[Any]:
    """Map `column` of the profile with `user_id`, or null once the pair has ended."""
    model = column.class_
    statement = select(column).where(model.id == user_id, BuddyPair.status != PairStatus.ENDED)
    return column_property(statement.correlate_except(model).scalar_subquery(), expire_on_flush=False)


BuddyPair.worker_language = map_until_ended(User.language, BuddyPair.worker_id)
BuddyPair.worker_nationality = map_until_ended(Worker.nationality, BuddyPair.worker_id)
BuddyPair.supporter_area = map_until_ended(SupporterProfile.area, BuddyPair.supporter_id)
BuddyPair.supporter_languages = map_until_ended(SupporterProfile.languages, BuddyPair.supporter_id)
