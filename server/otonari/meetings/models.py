from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from otonari.cases.models import CaseRecord
from otonari.interviews.models import Interview
from otonari.users.models import map_display_name
from otonari.violation_reports.models import ViolationReport


class MeetingStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    VOIDED = "voided"


class Meeting(CaseRecord):
    """The record of a meeting that was held. An upcoming meeting is a task."""

    __tablename__ = "meetings"
    __table_args__ = (
        CheckConstraint("issues_found OR NOT report_needed", name="report_implies_issues"),
        Index(None, "org_id", "held_at", "id"),
        Index(None, "worker_id", "held_at", "id"),
        Index(
            "ix_meetings_missing_interview",
            "worker_id",
            postgresql_where=text("worker_interview_id IS NULL OR supervisor_interview_id IS NULL"),
        ),
    )

    held_at: Mapped[datetime]
    attendees: Mapped[list[str]]
    summary: Mapped[str]
    issues_found: Mapped[bool]
    report_needed: Mapped[bool]
    status: Mapped[MeetingStatus]
    # The reason for the latest correction or for voiding. The audit log holds the earlier ones.
    correction_reason: Mapped[str | None]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"))
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    worker_interview_id: Mapped[UUID | None] = mapped_column(ForeignKey("interviews.id"), unique=True)
    supervisor_interview_id: Mapped[UUID | None] = mapped_column(ForeignKey("interviews.id"), index=True)

    worker_interview: Mapped[Interview | None] = relationship(foreign_keys=worker_interview_id, lazy="joined")
    supervisor_interview: Mapped[Interview | None] = relationship(
        foreign_keys=supervisor_interview_id, lazy="joined"
    )
    recorded_by_name: Mapped[str] = map_display_name(recorded_by_id)

    @property
    def interviews(self) -> list[Interview]:
        return [interview for interview in (self.worker_interview, self.supervisor_interview) if interview]

    @property
    def has_compliance_problem(self) -> bool:
        return any(interview.has_compliance_problem for interview in self.interviews)

    @declared_attr
    @classmethod
    def report_id(cls) -> Mapped[UUID | None]:
        statement = select(ViolationReport.id).where(ViolationReport.meeting_id == cls.id)
        return column_property(
            statement.correlate_except(ViolationReport).scalar_subquery(), expire_on_flush=False
        )
