from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from otonari.core.orm import Base, Record
from otonari.users.models import map_display_name


class Announcement(Record):
    __tablename__ = "announcements"
    __table_args__ = (
        CheckConstraint("body IS NOT NULL OR template_key IS NOT NULL", name="has_content"),
        Index(None, "org_id", "created_at", "id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Names a text under announcementTemplates, which each worker reads in their own language.
    template_key: Mapped[str | None]
    body: Mapped[str | None]
    recipient_count: Mapped[int] = mapped_column(default=0)
    read_count: Mapped[int] = mapped_column(default=0)

    sender_name: Mapped[str] = map_display_name(sender_id)
    # Loaded for a worker only, by select_visible_announcements.
    read_at: Mapped[datetime | None] = query_expression()


class AnnouncementRecipient(Base):
    __tablename__ = "announcement_recipients"

    announcement_id: Mapped[UUID] = mapped_column(ForeignKey("announcements.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"), primary_key=True, index=True)
    read_at: Mapped[datetime | None]
