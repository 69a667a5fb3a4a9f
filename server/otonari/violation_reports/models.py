from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord


class ReportStatus(StrEnum):
    DRAFT = "draft"
    FILED = "filed"


class BreachActionStatus(StrEnum):
    DONE = "done"
    NOT_DONE = "not_done"
    UNNECESSARY = "unnecessary"


class ViolationReport(CaseRecord):
    __tablename__ = "violation_reports"
    __table_args__ = (
        CheckConstraint("status <> 'filed' OR filed_at IS NOT NULL", name="filed_has_date"),
        CheckConstraint("NOT is_breach OR breach_date IS NOT NULL", name="breach_has_date"),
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

    # Whether the issue is a breach of standards. `summary` holds the details of the breach.
    is_breach: Mapped[bool] = mapped_column(default=False)
    breach_date: Mapped[date | None]
    # Each action's status is null until it is answered. A status other than "done" has a reason.
    referral_status: Mapped[BreachActionStatus | None]
    referral_agency: Mapped[str] = mapped_column(default="")
    referral_reason: Mapped[str] = mapped_column(default="")
    employer_notice_status: Mapped[BreachActionStatus | None]
    employer_notice_recipient: Mapped[str] = mapped_column(default="")
    employer_notice_date: Mapped[date | None]
    employer_notice_reason: Mapped[str] = mapped_column(default="")
    # Whether the employer was directed to notify the Immigration Services Agency.
    isa_direction_status: Mapped[BreachActionStatus | None]
    isa_direction_reason: Mapped[str] = mapped_column(default="")
