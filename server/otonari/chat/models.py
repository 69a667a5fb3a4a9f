from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from otonari.buddies.models import BuddyPair, PairStatus
from otonari.core.orm import Base, Record
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User, map_display_name
from otonari.workers.models import Worker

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

    worker_name: Mapped[str | None] = map_display_name(worker_id)
    staff_name: Mapped[str | None] = map_display_name(staff_id)
    supporter_name: Mapped[str | None] = map_display_name(supporter_id)
    officer_id: Mapped[UUID | None] = column_property(
        select(func.coalesce(Worker.assigned_staff_id, Organisation.support_lead_id))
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
    has_only_active_users: Mapped[bool] = column_property(
        select(func.bool_and(User.is_active))
        .where(User.id.in_([worker_id, staff_id, supporter_id]))
        .correlate_except(User)
        .scalar_subquery(),
        expire_on_flush=False,
    )

    if TYPE_CHECKING:
        read_marks: Mapped[dict[str, int] | None]

    last_message: Mapped[Message | None] = relationship(
        primaryjoin="and_(foreign(Message.thread_id) == Thread.id, "
        "foreign(Message.sequence_number) == Thread.last_sequence_number)",
        lazy="raise",
        viewonly=True,
    )

    @property
    def is_closed(self) -> bool:
        return not self.has_only_active_users or (bool(self.supporter_id) and not self.has_active_pairing)

    @property
    def participant_ids(self) -> dict[Role, UUID]:
        """The users whose thread list receives every message. In a case thread, the staff is the officer."""
        staff_id = self.officer_id if self.kind == ThreadKind.CASE else self.staff_id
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


# Each member's last_read_sequence_number, by user id as text. Loaded only by get_thread_loaders.
Thread.read_marks = column_property(
    select(func.jsonb_object_agg(ThreadMember.user_id, ThreadMember.last_read_sequence_number, type_=JSONB))
    .where(ThreadMember.thread_id == Thread.id)
    .correlate_except(ThreadMember)
    .scalar_subquery(),
    deferred=True,
    raiseload=True,
)
