from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from otonari.buddies.models import SupporterRecord
from otonari.events.models import Event


class PurposeKey(StrEnum):
    HOSPITAL = "hospital"
    DENTIST = "dentist"
    CITY_HALL = "city_hall"
    BANK = "bank"
    SHOPPING = "shopping"
    CONVERSATION = "conversation"


class AccompanyStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    DONE = "done"


OPEN_ACCOMPANY_STATUSES = (AccompanyStatus.PENDING, AccompanyStatus.ACCEPTED)
# Literal SQL: a prepared statement can use a partial index only if its condition has no parameters.
IS_PENDING = text("status = 'pending'")


class AccompanyRequest(SupporterRecord):
    __tablename__ = "accompany_requests"
    __table_args__ = (
        CheckConstraint(
            "purpose_key IS NOT NULL OR event_id IS NOT NULL OR purpose <> ''", name="has_purpose"
        ),
        Index(
            "uq_accompany_requests_open_event",
            "event_id",
            "worker_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'accepted')"),
        ),
        Index(None, "event_id"),
        Index(None, "org_id", "date", "id"),
        Index(None, "worker_id", "date", "id"),
        Index(None, "supporter_id", "date", "id"),
        Index("ix_accompany_requests_pending", "org_id", "date", "id", postgresql_where=IS_PENDING),
    )

    # The purpose is a common one, an event, free text, or one of the first two with free text.
    purpose_key: Mapped[PurposeKey | None]
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"))
    purpose: Mapped[str] = mapped_column(default="")
    date: Mapped[datetime]
    meeting_point: Mapped[str] = mapped_column(default="")
    status: Mapped[AccompanyStatus] = mapped_column(default=AccompanyStatus.PENDING)
    # When staff were notified that the supporter had not responded.
    escalated_at: Mapped[datetime | None]

    event_title: Mapped[str | None] = column_property(
        select(Event.title).where(Event.id == event_id).correlate_except(Event).scalar_subquery(),
        expire_on_flush=False,
    )
