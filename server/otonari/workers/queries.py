from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, false, func, select

from otonari.core.clock import get_japan_today
from otonari.legal import MEETING_WARNING_DAYS
from otonari.users.models import Role, User
from otonari.users.queries import build_name_condition
from otonari.users.search import normalize_search_text
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.schemas import WorkerFilter, WorkerListQuery


def select_visible_workers(user: User) -> Select[Worker]:
    if user.role == Role.STAFF:
        return select(Worker).where(Worker.org_id == user.org_id)
    if user.role == Role.WORKER:
        return select(Worker).where(Worker.id == user.id)
    return select(Worker).where(false())


def build_filter_condition(worker_filter: WorkerFilter) -> ColumnElement[bool]:
    today = get_japan_today()
    match worker_filter:
        case WorkerFilter.ALL:
            return Worker.employment_status != EmploymentStatus.DEPARTED
        case WorkerFilter.OVERDUE:
            return Worker.due_sort_date < today
        case WorkerFilter.DUE_SOON:
            return Worker.due_sort_date.between(today, today + timedelta(days=MEETING_WARNING_DAYS))
        case WorkerFilter.PRE_ENTRY:
            return Worker.employment_status == EmploymentStatus.PRE_ENTRY
        case WorkerFilter.TO_REPORT:
            return Worker.pending_report_count > 0
        case WorkerFilter.DEPARTED:
            return Worker.employment_status == EmploymentStatus.DEPARTED


def build_supported_condition(first_day: date, last_day: date) -> ColumnElement[bool]:
    """Matches the workers who were supported on any day of the period, counting from their arrival."""
    has_arrived = func.coalesce(
        Worker.arrival_date <= last_day, Worker.employment_status != EmploymentStatus.PRE_ENTRY
    )
    # GREATEST ignores NULL.
    start_day = func.greatest(first_day, Worker.arrival_date)
    return has_arrived & (Worker.support_ended_on.is_(None) | (Worker.support_ended_on >= start_day))


def build_search_condition(user: User, search: str) -> ColumnElement[bool]:
    case_number = normalize_search_text(search).upper()
    matching_user_ids = select(User.id).where(User.org_id == user.org_id, build_name_condition(search))
    return Worker.id.in_(matching_user_ids) | Worker.case_number.contains(case_number, autoescape=True)


def select_matching_workers(user: User, query: WorkerListQuery) -> Select[Worker]:
    statement = select_visible_workers(user)
    if query.search:
        statement = statement.where(build_search_condition(user, query.search))
    # A search without a filter also finds departed workers.
    if not (query.search and query.filter == WorkerFilter.ALL):
        statement = statement.where(build_filter_condition(query.filter))
    if query.assigned_staff_id:
        statement = statement.where(Worker.assigned_staff_id == query.assigned_staff_id)
    if query.employer_name:
        statement = statement.where(Worker.employer_name == query.employer_name)
    if query.due_from:
        statement = statement.where(Worker.due_sort_date >= query.due_from)
    if query.due_to:
        statement = statement.where(Worker.due_sort_date <= query.due_to)
    return statement


def select_worker_counts(user: User) -> Select[*tuple[Any, ...]]:
    counts = [func.count().filter(build_filter_condition(name)).label(name.value) for name in WorkerFilter]
    return select_visible_workers(user).with_only_columns(*counts)


def select_employer_names(user: User) -> Select[str]:
    statement = select_visible_workers(user).with_only_columns(Worker.employer_name)
    return statement.distinct().order_by(Worker.employer_name)
