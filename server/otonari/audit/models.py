from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record
from otonari.users.models import map_display_name


class AuditEvent(Record):
    """A database trigger rejects every UPDATE, DELETE and TRUNCATE of this table."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "worker_id", "created_at", "id"),
        Index(None, "record_id", "created_at", "id", postgresql_where=text("worker_id IS NULL")),
    )

    # Null for a server command or a scheduled job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    record_id: Mapped[UUID]
    # The case on whose timeline the event appears.
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    details: Mapped[dict[str, Any]]

    actor_name: Mapped[str | None] = map_display_name(actor_id)
