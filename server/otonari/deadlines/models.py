from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record
from otonari.users.models import map_display_name


class DeadlineKind(StrEnum):
    BREACH = "breach"
    CONTRACT_END = "contract_end"
    EMPLOYMENT_DIFFICULTY = "employment_difficulty"
    SUPPORT_PLAN_CHANGE = "support_plan_change"
    ADDRESS_REGISTRATION = "address_registration"
    RESIDENCE_RENEWAL = "residence_renewal"
    ANNUAL_NOTIFICATION = "annual_notification"


IS_OPEN_SQL = text("closed_on IS NULL")


class Deadline(Record):
    """A filing that an event has made due."""

    __tablename__ = "deadlines"
    __table_args__ = (
        Index(None, "source_id", "kind"),
        Index("uq_deadlines_open_source", "source_id", "kind", unique=True, postgresql_where=IS_OPEN_SQL),
        Index(None, "org_id", "due_on", "id"),
        Index("ix_deadlines_open", "org_id", "due_on", "id", postgresql_where=IS_OPEN_SQL),
        Index("ix_deadlines_actionable", "org_id", "opens_on", postgresql_where=IS_OPEN_SQL),
        Index(None, "worker_id", "due_on", "id"),
        Index("ix_deadlines_next_reminder", "next_reminder_on", postgresql_where=IS_OPEN_SQL),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    # Null for a deadline of the whole organisation.
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("workers.id"))
    kind: Mapped[DeadlineKind]
    # The record that triggered the deadline, such as the meeting that found a breach.
    source_id: Mapped[UUID]
    # The date of the event; for a residence renewal, the card's expiry date.
    trigger_date: Mapped[date]
    opens_on: Mapped[date]
    due_on: Mapped[date]
    next_reminder_on: Mapped[date]
    closed_on: Mapped[date | None]
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str] = mapped_column(default="")

    worker_name: Mapped[str | None] = map_display_name(worker_id)
    closed_by_name: Mapped[str | None] = map_display_name(closed_by_id)
