from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from otonari.core.orm import Base
from otonari.users.models import User, map_display_name


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"


class SupporterProfile(Base):
    """Every supporter has one. The name and contact details belong to the user with the same id."""

    __tablename__ = "supporter_profiles"

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    area: Mapped[str] = mapped_column(default="")
    languages: Mapped[list[str]] = mapped_column(default=list)
    # User.approved is true exactly while this is APPROVED.
    approval_status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING, index=True)
    # How identity was checked, or why the application was rejected. Only admins see it.
    review_note: Mapped[str] = mapped_column(default="")
    reviewed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=id, lazy="joined", innerjoin=True)
    reviewed_by_name: Mapped[str | None] = map_display_name(reviewed_by_id)

    @property
    def search_name(self) -> str:
        """The pagination key of a list of supporters."""
        return self.user.search_name
