from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from otonari.consultations.models import Consultation
from otonari.core.orm import Record
from otonari.users.models import map_display_name


class BuddyComplaint(Record):
    """A consultation about a supporter, who can take no new buddy until an admin reviews it."""

    __tablename__ = "buddy_complaints"
    __table_args__ = (Index(None, "created_at", "id"),)

    consultation_id: Mapped[UUID] = mapped_column(ForeignKey("consultations.id"), unique=True)
    supporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    review_note: Mapped[str] = mapped_column(default="")
    reviewed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]

    consultation: Mapped[Consultation] = relationship(lazy="selectin")
    supporter_name: Mapped[str] = map_display_name(supporter_id)
    reviewed_by_name: Mapped[str | None] = map_display_name(reviewed_by_id)
