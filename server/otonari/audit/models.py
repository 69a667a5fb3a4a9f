from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record


class AuditEvent(Record):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "worker_id", "created_at", "id"),)

    # Null for a server command or a scheduled job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    record_id: Mapped[UUID]
    # The case on whose timeline the event appears.
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    details: Mapped[dict[str, Any]]
