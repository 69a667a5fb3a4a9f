from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord
from otonari.workers.models import EmploymentStatus


class JobChangeReason(StrEnum):
    """Every reason is on the employer's side. A resignation opens no case."""

    DOWNSIZING = "downsizing"
    CLOSURE = "closure"
    BANKRUPTCY = "bankruptcy"
    CONTRACT_NOT_RENEWED = "contract_not_renewed"
    OTHER_EMPLOYER_SIDE = "other_employer_side"


class JobChangeStatus(StrEnum):
    OPEN = "open"
    PLACED = "placed"
    CLOSED = "closed"


class JobChangeCase(CaseRecord):
    __tablename__ = "job_change_cases"
    __table_args__ = (
        CheckConstraint("leave_days_granted >= 0", name="leave_days_not_negative"),
        Index("uq_job_change_cases_open", "worker_id", unique=True, postgresql_where=text("status = 'open'")),
        Index(None, "worker_id", "created_at", "id"),
        Index(None, "org_id", "created_at", "id"),
    )

    reason: Mapped[JobChangeReason]
    reason_details: Mapped[str]
    candidates: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    reference_letter_html: Mapped[str]
    leave_days_granted: Mapped[int]
    completed_procedures: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[JobChangeStatus]
    closed_at: Mapped[datetime | None]
    # The worker's status when the case opened, which is restored when it ends.
    previous_employment_status: Mapped[EmploymentStatus]
