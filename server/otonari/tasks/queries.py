from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select

from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import select_buddy_id, select_paired_worker_ids
from otonari.cases.queries import select_case_member_ids, select_case_records
from otonari.core.clock import get_japan_day_end, get_japan_day_start
from otonari.tasks.models import SupportTask
from otonari.tasks.schemas import TaskListQuery
from otonari.users.models import Role, User


def select_visible_tasks(user: User) -> Select[SupportTask]:
    if user.role == Role.SUPPORTER and user.approved:
        is_for_buddy = SupportTask.worker_id.in_(select_paired_worker_ids(user.id))
        return select(SupportTask).where(SupportTask.assignee_id == user.id, is_for_buddy)
    return select_case_records(SupportTask, user)


def select_assigned_buddy_id(task: SupportTask) -> Select[UUID]:
    return select_buddy_id(task.worker_id).where(BuddyPair.supporter_id == task.assignee_id)


def select_task_reader_ids(task: SupportTask) -> CompoundSelect[UUID]:
    return select_case_member_ids(task.org_id, task.worker_id).union(select_assigned_buddy_id(task))


def select_matching_tasks(user: User, query: TaskListQuery) -> Select[SupportTask]:
    statement = select_visible_tasks(user)
    if query.worker_id:
        statement = statement.where(SupportTask.worker_id == query.worker_id)
    if query.date_from:
        statement = statement.where(SupportTask.scheduled_at >= get_japan_day_start(query.date_from))
    if query.date_to:
        statement = statement.where(SupportTask.scheduled_at <= get_japan_day_end(query.date_to))
    return statement
