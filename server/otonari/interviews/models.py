from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record
from otonari.interviews.items import COMPLIANCE_ITEMS
from otonari.users.models import map_display_name


class InterviewKind(StrEnum):
    WORKER = "worker"
    SUPERVISOR = "supervisor"


class InterviewFormat(StrEnum):
    IN_PERSON = "in_person"
    ONLINE = "online"


class InterviewerRole(StrEnum):
    SUPPORT_LEAD = "support_lead"
    SUPPORT_STAFF = "support_staff"


class Interview(Record):
    """A completed interview. The meetings of several workers may refer to one supervisor interview."""

    __tablename__ = "interviews"
    __table_args__ = (Index(None, "org_id", "kind", "employer_name", "held_on", "id"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    kind: Mapped[InterviewKind]
    employer_name: Mapped[str]
    held_on: Mapped[date]
    format: Mapped[InterviewFormat]
    # Where the recording of an online interview is kept.
    recording_location: Mapped[str] = mapped_column(default="")
    language: Mapped[str]
    interpreter_name: Mapped[str] = mapped_column(default="")
    interviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    interviewer_role: Mapped[InterviewerRole]
    # A supervisor has no account. These three are empty in a worker interview.
    supervisor_name: Mapped[str] = mapped_column(default="")
    supervisor_title: Mapped[str] = mapped_column(default="")
    supervisor_department: Mapped[str] = mapped_column(default="")
    # Whether a second worker's meeting has referred to this interview.
    is_shared: Mapped[bool] = mapped_column(default=False)
    # {item: {"has_problem": bool, "details": str}} for every InterviewItem.
    answers: Mapped[dict[str, Any]]

    interviewer_name: Mapped[str] = map_display_name(interviewer_id)

    @property
    def has_compliance_problem(self) -> bool:
        return any(self.answers[item]["has_problem"] for item in COMPLIANCE_ITEMS)
