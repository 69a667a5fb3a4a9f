from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Base, Record
from otonari.users.models import map_display_name


class NotificationCategory(StrEnum):
    """The groups that a user can mute."""

    MESSAGES = "messages"
    ANNOUNCEMENTS = "announcements"
    TASKS = "tasks"
    MEETINGS = "meetings"
    REQUESTS = "requests"
    COMMUNITY = "community"


class Notification(Record):
    """An inbox entry. Its text is rendered on read, in the reader's language and with current names."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "kind", "deduplication_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notifications_email_pending", "user_id", postgresql_where=text("is_email_pending")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    category: Mapped[NotificationCategory]
    text_values: Mapped[dict[str, Any]]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    route: Mapped[str]
    params: Mapped[dict[str, Any]]
    deduplication_key: Mapped[str | None]
    read_at: Mapped[datetime | None]
    # True until the email job has mailed the entry or has found no reason to.
    is_email_pending: Mapped[bool]

    actor_name: Mapped[str | None] = map_display_name(actor_id)
    worker_name: Mapped[str | None] = map_display_name(worker_id)


class NotificationSettings(Base):
    """A user without a row has the defaults."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    muted_categories: Mapped[list[str]] = mapped_column(default=list)
    email_enabled: Mapped[bool] = mapped_column(default=True)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)


class PushToken(Base):
    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str]
