from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord
from otonari.users.models import map_display_name

SIGNATURE_VIEW_BOX = "0 0 600 300"


class BriefingKind(StrEnum):
    GUIDANCE = "guidance"
    ORIENTATION = "orientation"


class SignatureMethod(StrEnum):
    ON_SCREEN = "on_screen"
    PAPER = "paper"


# The topics of reference forms 5-9 and 5-8, in form order.
TOPICS_BY_KIND = {
    BriefingKind.GUIDANCE: (
        "working_conditions",
        "permitted_activities",
        "entry_procedures",
        "no_deposit",
        "agent_fees",
        "free_support",
        "airport_pickup",
        "housing_support",
        "consultation",
    ),
    BriefingKind.ORIENTATION: (
        "daily_life",
        "filings",
        "complaint_contacts",
        "medical_care",
        "emergencies",
        "legal_protection",
    ),
}


def parse_minute_of_day(clock_time: str) -> int:
    hour, minute = clock_time.split(":")
    return int(hour) * 60 + int(minute)


class Briefing(CaseRecord):
    """The record of a guidance or orientation task. It is locked once `signed_on` is set."""

    __tablename__ = "briefings"
    __table_args__ = (
        CheckConstraint("(signature_method IS NULL) = (signed_on IS NULL)", name="signature_has_date"),
        Index(None, "worker_id", "created_at", "id"),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), unique=True)
    kind: Mapped[BriefingKind]
    topics: Mapped[list[str]]
    # [{"date": "YYYY-MM-DD", "start": "HH:MM", "end": "HH:MM"}] in Japan time, earliest first.
    sittings: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    language: Mapped[str]
    interpreter_name: Mapped[str] = mapped_column(default="")
    explainer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    signature_method: Mapped[SignatureMethod | None]
    # SVG path data in SIGNATURE_VIEW_BOX. A paper signature is an attachment instead.
    signature_path: Mapped[str | None]
    signed_on: Mapped[date | None]
    # The user whose session submitted the signature: the worker or a staff member.
    signature_recorded_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The worker's latest access reset before the signature.
    access_reset_at: Mapped[datetime | None]
    no_deposit_declared: Mapped[bool] = mapped_column(default=False)

    explainer_name: Mapped[str] = map_display_name(explainer_id)
    signature_recorded_by_name: Mapped[str | None] = map_display_name(signature_recorded_by_id)

    @property
    def total_minutes(self) -> int:
        return sum(
            parse_minute_of_day(sitting["end"]) - parse_minute_of_day(sitting["start"])
            for sitting in self.sittings
        )
