from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Base


class RosterFingerprint(Base):
    """Recognises the row that a worker was imported from, also after an edit or account deletion."""

    __tablename__ = "roster_fingerprints"

    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"), primary_key=True)
    # An HMAC that covers the organisation. Two people whose rows are identical share one.
    fingerprint: Mapped[str] = mapped_column(index=True)
