import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.buddies.models import SupporterRecord


class VisitLog(SupporterRecord):
    __tablename__ = "visit_logs"
    __table_args__ = (
        Index(None, "org_id", "date", "id"),
        Index(None, "worker_id", "date", "id"),
        Index(None, "supporter_id", "date", "id"),
    )

    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("accompany_requests.id"), unique=True)
    date: Mapped[datetime.date]
    note: Mapped[str] = mapped_column(default="")
