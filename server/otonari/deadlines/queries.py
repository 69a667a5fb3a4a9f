from sqlalchemy import Select, false, select

from otonari.core.clock import get_japan_today
from otonari.deadlines.models import Deadline
from otonari.deadlines.schemas import DeadlineListQuery
from otonari.users.models import Role, User

IS_OPEN = Deadline.closed_on.is_(None)


def select_visible_deadlines(user: User) -> Select[Deadline]:
    return select(Deadline).where(Deadline.org_id == user.org_id if user.role == Role.STAFF else false())


def select_matching_deadlines(user: User, query: DeadlineListQuery) -> Select[Deadline]:
    statement = select_visible_deadlines(user)
    if query.worker_id:
        statement = statement.where(Deadline.worker_id == query.worker_id)
    if query.is_closed is not None:
        statement = statement.where(~IS_OPEN if query.is_closed else IS_OPEN)
    if query.due_on:
        statement = statement.where(Deadline.due_on == query.due_on)
    return statement


def select_actionable_deadlines(user: User) -> Select[Deadline]:
    return select_visible_deadlines(user).where(IS_OPEN, Deadline.opens_on <= get_japan_today())
