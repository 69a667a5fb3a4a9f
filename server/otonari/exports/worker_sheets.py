"""The sheets with one row per worker."""

from datetime import date
from typing import Any

from sqlalchemy import Select, false, func, select

from otonari.core.clock import get_japan_today
from otonari.exports.values import format_country, format_enum, format_language, format_name
from otonari.exports.workbook import Columns, Sheet
from otonari.residence.card_numbers import decrypt_card_number
from otonari.residence.models import ResidenceRecord
from otonari.settings import Settings
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers

IS_SUPPORTED = Worker.employment_status != EmploymentStatus.DEPARTED
HAS_ACCOUNT = User.deleted_at.is_(None)


def select_workers_with_residence(staff: User) -> Select[*tuple[Any, ...]]:
    """The residence columns of a deleted account are null: only printed documents may show them."""
    return (
        select_visible_workers(staff)
        .join(Worker.user)
        .outerjoin(ResidenceRecord, (ResidenceRecord.worker_id == Worker.id) & HAS_ACCOUNT)
        .add_columns(
            ResidenceRecord.card_name,
            ResidenceRecord.birth_date,
            ResidenceRecord.sex,
            ResidenceRecord.encrypted_card_number,
            ResidenceRecord.card_expiry_date,
        )
        .order_by(func.length(Worker.case_number), Worker.case_number)
    )


def build_roster_columns(settings: Settings) -> Columns:
    """The columns that an import stores."""
    return {
        "display_name": lambda row: format_name(row.Worker.user.display_name),
        "nationality": lambda row: format_country(row.Worker.nationality),
        "arrival_date": lambda row: row.Worker.arrival_date,
        "imported_last_meeting_date": lambda row: row.Worker.last_meeting_date,
        "language": lambda row: format_language(row.Worker.user.language),
        "email": lambda row: row.Worker.user.email or row.Worker.user.unconfirmed_email,
        "phone": lambda row: row.Worker.user.phone,
        "employer_name": lambda row: row.Worker.employer_name,
        "supervisor_name": lambda row: row.Worker.supervisor_name,
        "residence_app_date": lambda row: row.Worker.residence_app_date,
        "card_name": lambda row: row.card_name,
        "birth_date": lambda row: row.birth_date,
        "sex": lambda row: format_enum("sex", row.sex),
        "card_number": lambda row: decrypt_card_number(settings, row.encrypted_card_number),
        "card_expiry_date": lambda row: row.card_expiry_date,
    }


def define_worker_sheets(settings: Settings, staff: User) -> list[Sheet]:
    """Former workers have their own sheet, so that importing the first one does not recreate them."""
    statement = select_workers_with_residence(staff)
    columns: Columns = {
        "case_number": lambda row: row.Worker.case_number,
        **build_roster_columns(settings),
        "status": lambda row: format_enum("employmentStatus", row.Worker.employment_status),
        "assigned_staff": lambda row: format_name(row.Worker.assigned_staff_name),
        "meeting_due_date": lambda row: row.Worker.meeting_due_date,
    }
    former_columns: Columns = {
        **columns,
        "support_ended_on": lambda row: row.Worker.support_ended_on,
        "support_end_reason": lambda row: format_enum("supportEndReason", row.Worker.support_end_reason),
    }
    return [
        Sheet("workers", statement.where(IS_SUPPORTED & HAS_ACCOUNT), columns),
        Sheet("former_workers", statement.where(~(IS_SUPPORTED & HAS_ACCOUNT)), former_columns),
    ]


def define_template_sheet(settings: Settings) -> Sheet:
    return Sheet("workers", select(Worker.id).where(false()), build_roster_columns(settings))


def count_days_since(day: date | None) -> int | None:
    return (get_japan_today() - day).days if day and day <= get_japan_today() else None


def define_compliance_sheet() -> Sheet:
    """All that an admin may see of a worker: name, organisation and meeting dates."""
    columns: Columns = {
        "display_name": lambda row: format_name(row.Worker.user.display_name),
        "organisation": lambda row: row.Worker.user.org_name,
        "imported_last_meeting_date": lambda row: row.Worker.last_meeting_date,
        "days_without_meeting": lambda row: count_days_since(row.Worker.meeting_interval_start_date),
        "meeting_due_date": lambda row: row.Worker.meeting_due_date,
        "is_overdue": lambda row: row.Worker.is_overdue,
    }
    return Sheet(
        "compliance", select(Worker).where(IS_SUPPORTED).order_by(Worker.due_sort_date, Worker.id), columns
    )
