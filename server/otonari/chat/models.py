from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, not_, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from otonari.buddies.models import BuddyPair, PairStatus
from otonari.core.orm import Base, Record
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User, map_display_name
from otonari.workers.models import RESPONSIBLE_STAFF_ID, Worker

HAS_UNREAD_MESSAGES = text("last_read_sequence_number < last_received_sequence_number")


class ThreadKind(StrEnum):
    DIRECT = "direct"
    CASE = "case"


class MessageKind(StrEnum):
    TEXT = "text"
    PHRASE = "phrase"
    PHOTO = "photo"
    # Written by the server. Its sender is the user whose access was reset.
    ACCESS_RESET = "access_reset"


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sequence_number"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    phrase_key: Mapped[str | None]
    attachment_id: Mapped[UUID | None]

    sender_name: Mapped[str] = map_display_name(sender_id)


class Thread(Record):
    """A direct thread names its two users. A case thread names the worker, and admits all their staff."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(worker_id, staff_id, supporter_id) = CASE kind WHEN 'direct' THEN 2 ELSE 1 END",
            name="participants_by_kind",
        ),
    )

    kind: Mapped[ThreadKind]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("workers.id"))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    supporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Incremented under the row lock, so that messages commit in sequence order.
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # Incremented when stored messages change, which makes clients discard their copies.
    history_version: Mapped[int] = mapped_column(default=0)

    responsible_staff_id: Mapped[UUID | None] = column_property(
        select(RESPONSIBLE_STAFF_ID)
        .where(Worker.id == worker_id, Organisation.id == Worker.org_id)
        .correlate_except(Worker, Organisation)
        .scalar_subquery(),
        expire_on_flush=False,
    )
    has_active_pairing: Mapped[bool] = column_property(
        select(BuddyPair.id)
        .where(
            BuddyPair.status == PairStatus.ACTIVE,
            BuddyPair.supporter_id == supporter_id,
            BuddyPair.org_id == org_id,
            BuddyPair.worker_id == func.coalesce(worker_id, BuddyPair.worker_id),
        )
        .correlate_except(BuddyPair)
        .exists(),
        expire_on_flush=False,
    )
    is_closed: Mapped[bool] = column_property(
        select(func.bool_or(~User.is_active))
        .where(User.id.in_([worker_id, staff_id, supporter_id]))
        .correlate_except(User)
        .scalar_subquery()
        | (supporter_id.is_not(None) & not_(has_active_pairing)),
        expire_on_flush=False,
    )

    @property
    def participant_ids(self) -> dict[Role, UUID]:
        """The users whose thread list receives every message."""
        staff_id = self.responsible_staff_id if self.kind == ThreadKind.CASE else self.staff_id
        user_ids = {Role.WORKER: self.worker_id, Role.STAFF: staff_id, Role.SUPPORTER: self.supporter_id}
        return {role: user_id for role, user_id in user_ids.items() if user_id}


class ThreadMember(Base):
    """An entry in the thread list of a participant or of a past sender. It grants no access."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "thread_id"),
        Index("ix_thread_members_unread", "user_id", postgresql_where=HAS_UNREAD_MESSAGES),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    last_message_at: Mapped[datetime]
    last_received_sequence_number: Mapped[int]
    last_read_sequence_number: Mapped[int]

    thread: Mapped[Thread] = relationship(lazy="raise", viewonly=True)
