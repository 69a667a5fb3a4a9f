from sqlalchemy import Select

from otonari.cases.queries import select_case_records
from otonari.core.clock import get_japan_day_end, get_japan_day_start
from otonari.tasks.models import SupportTask
from otonari.tasks.schemas import TaskListQuery
from otonari.users.models import User


def select_visible_tasks(user: User) -> Select[SupportTask]:
    return select_case_records(SupportTask, user)


def select_matching_tasks(user: User, query: TaskListQuery) -> Select[SupportTask]:
    statement = select_visible_tasks(user)
    if query.worker_id:
        statement = statement.where(SupportTask.worker_id == query.worker_id)
    if query.date_from:
        statement = statement.where(SupportTask.scheduled_at >= get_japan_day_start(query.date_from))
    if query.date_to:
        statement = statement.where(SupportTask.scheduled_at <= get_japan_day_end(query.date_to))
    return statement
