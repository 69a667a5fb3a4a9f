from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    bindparam,
    func,
    select,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from otonari.core.clock import get_japan_today, to_japan_date
from otonari.core.orm import Base
from otonari.organisations.models import Organisation
from otonari.tasks.models import IS_BOOKED_MEETING, SupportTask
from otonari.users.models import User, map_display_name

NO_DUE_SORT_DATE = date(9999, 1, 1)


class EmploymentStatus(StrEnum):
    PRE_ENTRY = "pre_entry"
    EMPLOYED = "employed"
    JOB_CHANGE = "job_change"
    DEPARTED = "departed"


class SupportEndReason(StrEnum):
    WENT_HOME = "went_home"
    PLACED_ELSEWHERE = "placed_elsewhere"
    RESIGNED = "resigned"
    MISSING = "missing"
    CHANGED_STATUS = "changed_status"


class Worker(Base):
    """A worker's case. The name and contact details belong to the user with the same id."""

    __tablename__ = "workers"
    __table_args__ = (
        UniqueConstraint("org_id", "case_number"),
        Index(None, "due_sort_date", "id"),
        Index(None, "org_id", "due_sort_date", "id"),
        Index(None, "org_id", "employer_name", "due_sort_date", "id"),
        Index(None, "org_id", "employment_status", "due_sort_date", "id"),
        Index(None, "assigned_staff_id", "due_sort_date", "id"),
        Index(
            "ix_workers_pending_reports",
            "org_id",
            "due_sort_date",
            "id",
            postgresql_where=text("pending_report_count > 0"),
            postgresql_include=["pending_report_count"],
        ),
        Index(
            "ix_workers_caseloads",
            "org_id",
            "assigned_staff_id",
            "employer_name",
            postgresql_where=text("employment_status <> 'departed'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    case_number: Mapped[str]
    nationality: Mapped[str]
    employer_name: Mapped[str]
    supervisor_name: Mapped[str] = mapped_column(default="")
    assigned_staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    employment_status: Mapped[EmploymentStatus]
    arrival_date: Mapped[date | None]
    residence_app_date: Mapped[date | None]
    imported_last_meeting_date: Mapped[date | None]
    # Both are set while the status is DEPARTED.
    support_ended_on: Mapped[date | None]
    support_end_reason: Mapped[SupportEndReason | None]
    # When an admin last reminded the organisation of this worker's meeting.
    reminded_at: Mapped[datetime | None]

    # Derived from the meetings; only refresh_meeting_status writes these three.
    last_meeting_at: Mapped[datetime | None]
    meeting_due_date: Mapped[date | None]
    pending_report_count: Mapped[int] = mapped_column(default=0)
    # A non-null pagination key that sorts workers without a due date last.
    due_sort_date: Mapped[date] = mapped_column(
        Computed(f"COALESCE(meeting_due_date, '{NO_DUE_SORT_DATE}'::date)", persisted=True)
    )

    user: Mapped[User] = relationship(foreign_keys=id, lazy="joined", innerjoin=True)
    assigned_staff_name: Mapped[str | None] = map_display_name(assigned_staff_id)
    next_meeting_at: Mapped[datetime | None] = column_property(
        select(func.min(SupportTask.scheduled_at))
        .where(SupportTask.worker_id == id, IS_BOOKED_MEETING)
        .correlate_except(SupportTask)
        .scalar_subquery(),
        expire_on_flush=False,
    )

    @property
    def last_meeting_date(self) -> date | None:
        recorded_date = to_japan_date(self.last_meeting_at) if self.last_meeting_at else None
        return max(filter(None, (recorded_date, self.imported_last_meeting_date)), default=None)

    @property
    def meeting_interval_start_date(self) -> date | None:
        return self.last_meeting_date or self.arrival_date

    @hybrid_property
    def is_overdue(self) -> bool:
        return self.meeting_due_date is not None and self.meeting_due_date < get_japan_today()

    @is_overdue.inplace.expression
    @classmethod
    def _build_overdue_expression(cls) -> ColumnElement[bool]:
        # The expression may be cached, so it reads the date when it executes.
        return cls.due_sort_date < bindparam("today", callable_=get_japan_today)


# Requires a join to Organisation.
RESPONSIBLE_STAFF_ID = func.coalesce(Worker.assigned_staff_id, Organisation.support_lead_id)
