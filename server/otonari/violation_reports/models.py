from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord


class ReportStatus(StrEnum):
    DRAFT = "draft"
    FILED = "filed"


class ViolationReport(CaseRecord):
    __tablename__ = "violation_reports"
    __table_args__ = (
        CheckConstraint("status <> 'filed' OR filed_at IS NOT NULL", name="filed_has_date"),
        Index(None, "org_id", "created_at", "id"),
        Index(None, "worker_id"),
    )

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id"), unique=True)
    authority: Mapped[str]
    filed_at: Mapped[date | None]
    summary: Mapped[str]
    status: Mapped[ReportStatus]
    # Why a draft will not be filed. A draft without it stays on the staff's to-do list.
    no_report_reason: Mapped[str] = mapped_column(default="")
