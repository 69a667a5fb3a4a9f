from sqlalchemy import literal, select

from otonari.core.clock import get_japan_today, to_japan_date
from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.notifications.text import TextKey
from otonari.tasks.models import OPEN_TASK_STATUSES, SupportTask, TaskStatus
from otonari.tasks.queries import select_assigned_buddy_id
from otonari.tasks.templates import get_template_title_key
from otonari.users.models import User

APPOINTMENT_FIELDS = {"scheduled_at", "place", "guidance_format"}


def build_content(actor: User, task: SupportTask, kind: str) -> NotificationContent:
    return NotificationContent(
        kind,
        NotificationCategory.TASKS,
        route="TaskDetail",
        params={"taskId": task.id},
        values={"title": task.title or TextKey(get_template_title_key(task)), "time": task.scheduled_at},
        actor_id=actor.id,
        worker_id=task.worker_id,
    )


async def notify_task_change(transaction: Transaction, actor: User, task: SupportTask, kind: str) -> None:
    """Notify the worker and an assigned buddy, unless the task is a record of an earlier day."""
    if to_japan_date(task.scheduled_at) >= get_japan_today():
        recipient_ids = select_assigned_buddy_id(task).union(select(literal(task.worker_id)))
        await notify(transaction, recipient_ids, build_content(actor, task, kind))


async def notify_task_update(
    transaction: Transaction,
    actor: User,
    task: SupportTask,
    previous_status: TaskStatus,
    changed_fields: list[str],
) -> None:
    if task.status == TaskStatus.CANCELLED and previous_status != TaskStatus.CANCELLED:
        await notify_task_change(transaction, actor, task, "task_cancelled")
    if task.status not in OPEN_TASK_STATUSES:
        return
    if previous_status == TaskStatus.CANCELLED:
        await notify_task_change(transaction, actor, task, "task_created")
    elif APPOINTMENT_FIELDS.intersection(changed_fields):
        await notify_task_change(transaction, actor, task, "task_moved")
    if "assignee_id" in changed_fields:
        await notify(transaction, select_assigned_buddy_id(task), build_content(actor, task, "task_created"))
