"""The support columns of the annual notification (form 3-6), one row per worker supported in the year."""

from datetime import date
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, Select, Uuid, case, cast, func, select
from sqlalchemy.orm import aliased

from otonari.audit.models import AuditEvent
from otonari.core.clock import get_japan_day_end
from otonari.core.periods import PeriodQuery, build_period_condition
from otonari.deadlines.dates import calculate_fiscal_year_end
from otonari.duty_overrides.models import DutyOverride, DutyOverrideKind
from otonari.exports.values import format_enum, format_name
from otonari.exports.workbook import Columns, Sheet
from otonari.exports.worker_sheets import build_roster_columns, select_workers_with_residence
from otonari.legal import FISCAL_YEAR_START_MONTH
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.settings import Settings
from otonari.tasks.models import DutyCategory, SupportTask, TaskStatus
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import build_supported_condition

IDENTITY_COLUMN_KEYS = (
    "display_name",
    "card_name",
    "nationality",
    "birth_date",
    "sex",
    "card_number",
    "employer_name",
    "arrival_date",
)
DUTIES = [category for category in DutyCategory if category != DutyCategory.MEETING]


def select_assigned_staff_name(day: date) -> ColumnElement[Any]:
    """The assignee at the end of `day`: previous_staff_id of the next reassignment, else the current one."""
    day_end = get_japan_day_end(day)
    next_change = (
        select(cast(AuditEvent.details["previous_staff_id"].astext, Uuid))
        .where(
            AuditEvent.worker_id == Worker.id,
            AuditEvent.action == "staff_assigned",
            AuditEvent.created_at > day_end,
        )
        .order_by(AuditEvent.created_at)
        .limit(1)
        .correlate(Worker)
    )
    staff_id = case((next_change.exists(), next_change.scalar_subquery()), else_=Worker.assigned_staff_id)
    staff = aliased(User)
    name = select(staff.display_name).where(staff.id == staff_id).scalar_subquery()
    # NULL for a worker who was registered after `day`.
    return case((User.created_at <= day_end, name))


def select_duty_status(category: DutyCategory, period: PeriodQuery) -> ColumnElement[Any]:
    """A key under exportValues.dutyStatus."""
    done_tasks = select(SupportTask.id).where(
        SupportTask.worker_id == Worker.id,
        SupportTask.category == category,
        SupportTask.status == TaskStatus.DONE,
        SupportTask.effective_at <= get_japan_day_end(period.date_to),
    )
    overrides = select(DutyOverride.id).where(
        DutyOverride.worker_id == Worker.id, DutyOverride.category == category
    )
    completions = overrides.where(
        DutyOverride.kind == DutyOverrideKind.COMPLETED_EARLIER, DutyOverride.completed_on <= period.date_to
    )
    has_task_in_year = done_tasks.where(build_period_condition(SupportTask.effective_at, period)).exists()
    return case(
        (
            has_task_in_year | completions.where(DutyOverride.completed_on >= period.date_from).exists(),
            "done",
        ),
        (done_tasks.exists() | completions.exists(), "done_earlier"),
        (overrides.where(DutyOverride.kind == DutyOverrideKind.NOT_APPLICABLE).exists(), "not_applicable"),
        else_="no_record",
    )


def select_annual_rows(staff: User, period: PeriodQuery) -> Select[*tuple[Any, ...]]:
    meeting_count = select(func.count()).where(
        Meeting.worker_id == Worker.id,
        Meeting.status != MeetingStatus.VOIDED,
        build_period_condition(Meeting.held_at, period),
    )
    return (
        select_workers_with_residence(staff)
        .where(build_supported_condition(period.date_from, period.date_to))
        .add_columns(
            select_assigned_staff_name(period.date_to).label("year_end_staff_name"),
            meeting_count.label("meeting_count"),
            meeting_count.where(Meeting.issues_found).label("issue_meeting_count"),
            *(select_duty_status(category, period).label(category.value) for category in DUTIES),
        )
    )


def read_duty_status(category: DutyCategory, row: Any) -> str | None:
    return format_enum("dutyStatus", getattr(row, category))


def define_annual_sheet(settings: Settings, staff: User, fiscal_year: int) -> Sheet:
    first_day = date(fiscal_year, FISCAL_YEAR_START_MONTH, 1)
    period = PeriodQuery(date_from=first_day, date_to=calculate_fiscal_year_end(first_day))
    roster_columns = build_roster_columns(settings)
    columns: Columns = {
        "case_number": lambda row: row.Worker.case_number,
        **{key: roster_columns[key] for key in IDENTITY_COLUMN_KEYS},
        "support_ended_on": lambda row: row.Worker.support_ended_on,
        "year_end_staff": lambda row: format_name(row.year_end_staff_name),
        **{f"duties.{category}": partial(read_duty_status, category) for category in DUTIES},
        "meeting_count": lambda row: row.meeting_count,
        "issue_meeting_count": lambda row: row.issue_meeting_count,
    }
    return Sheet("annual", select_annual_rows(staff, period), columns)
