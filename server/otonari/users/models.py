from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, ScalarSelect, select, text
from sqlalchemy.orm import Mapped, MappedSQLExpression, column_property, mapped_column, validates

from otonari.core.orm import Record
from otonari.organisations.models import Organisation
from otonari.users.search import normalize_search_text


class Role(StrEnum):
    WORKER = "worker"
    STAFF = "staff"
    SUPPORTER = "supporter"
    ADMIN = "admin"


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(org_id IS NOT NULL) = (role IN ('worker', 'staff'))", name="organisation_by_role"),
        Index(None, "org_id", "role", "search_name", "id"),
        Index(None, "role", "search_name", "id"),
        Index("ix_users_not_signed_in", "org_id", postgresql_where=text("first_signed_in_at IS NULL")),
    )

    role: Mapped[Role]
    # Empty after account deletion; the DisplayName schema type renders that as "Deleted user".
    display_name: Mapped[str]
    search_name: Mapped[str]
    email: Mapped[str | None] = mapped_column(unique=True)
    # An address that staff entered for a worker who then signed in by invite. It gets no mail and no sign-in.
    unconfirmed_email: Mapped[str | None]
    phone: Mapped[str | None]
    language: Mapped[str]
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organisations.id"))
    approved: Mapped[bool] = mapped_column(default=True)
    # False after deactivation or account deletion.
    is_active: Mapped[bool] = mapped_column(default=True)
    deleted_at: Mapped[datetime | None]
    first_signed_in_at: Mapped[datetime | None]
    # When a new invite last replaced the user's sign-in. Private records from before it stay hidden.
    access_reset_at: Mapped[datetime | None]

    org_name: Mapped[str | None] = column_property(
        select(Organisation.name)
        .where(Organisation.id == org_id)
        .correlate_except(Organisation)
        .scalar_subquery(),
        expire_on_flush=False,
    )

    @property
    def worker_id(self) -> UUID | None:
        """The id of the user's own case, which only a worker has."""
        return self.id if self.role == Role.WORKER else None

    @validates("display_name")
    def update_search_name(self, key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name


def select_display_name(user_id_column: Any) -> ScalarSelect[str]:
    users = User.__table__.alias()
    statement = select(users.c.display_name).where(users.c.id == user_id_column)
    return statement.correlate_except(users).scalar_subquery()


def map_display_name(user_id_column: Any) -> MappedSQLExpression[Any]:
    """Map the current name of the user in `user_id_column`, so that no record stores a copy."""
    return column_property(select_display_name(user_id_column), expire_on_flush=False)
