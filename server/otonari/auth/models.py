from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from otonari.core.clock import get_now
from otonari.core.orm import Base, Record
from otonari.users.models import User


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str]
    refreshed_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    # Lets any server process disconnect this device's socket.
    socket_id: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # Covers the address too, so a code is valid only for the address that received it.
    code_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Invite(Record):
    """An unused invite code. Signing in deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (Index(None, "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
