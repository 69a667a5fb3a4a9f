from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from otonari.audit.service import record_audit_event
from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import select_buddy_id
from otonari.core.clock import get_now
from otonari.core.errors import ForbiddenError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.deadlines.address_registration import close_address_deadline
from otonari.realtime.service import emit_after_commit, emit_resource_changed
from otonari.tasks.models import (
    OPEN_TASK_STATUSES,
    DutyCategory,
    GuidanceFormat,
    SupportTask,
    TaskStatus,
    TransportDirection,
)
from otonari.tasks.notifications import notify_task_change, notify_task_update
from otonari.tasks.queries import select_task_reader_ids, select_visible_tasks
from otonari.tasks.rules import check_status_transition, check_task_fields, check_task_schedule
from otonari.tasks.schemas import TaskCreate, TaskUpdate
from otonari.users.models import Role, User
from otonari.users.queries import select_active_staff
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


def publish_task_change(
    transaction: Transaction, actor: User, task: SupportTask, action: str, **details: object
) -> None:
    record_audit_event(transaction, actor, action, task.id, task.worker_id, category=task.category, **details)
    payload = {"id": task.id, "workerId": task.worker_id, "status": task.status}
    emit_after_commit(transaction, select_task_reader_ids(task), "task:updated", payload)


def sync_video_room(task: SupportTask) -> None:
    is_video = task.guidance_format == GuidanceFormat.VIDEO
    task.video_room_id = (task.video_room_id or uuid4()) if is_video else None


def change_task_status(transaction: Transaction, actor: User, task: SupportTask, status: TaskStatus) -> None:
    if status == task.status:
        return
    check_status_transition(task, status)
    is_open = status in OPEN_TASK_STATUSES
    task.status = status
    task.closed_by_id = None if is_open else actor.id
    task.closed_at = None if is_open else get_now()
    publish_task_change(transaction, actor, task, f"task_{status}")


async def check_assignee(transaction: Transaction, worker: Worker, assignee_id: UUID) -> None:
    """The assignee must be the worker's buddy or an active staff member of their organisation."""
    is_staff = select_active_staff(worker.org_id).where(User.id == assignee_id).exists()
    is_buddy = select_buddy_id(worker.id).where(BuddyPair.supporter_id == assignee_id).exists()
    if not await transaction.scalar(select(is_staff | is_buddy)):
        raise InvalidValueError("assignee_unavailable", field="assignee_id")


async def create_task(transaction: Transaction, staff: User, body: TaskCreate) -> SupportTask:
    worker = await get_record(transaction, select_visible_workers(staff), body.worker_id)
    if body.assignee_id:
        await check_assignee(transaction, worker, body.assignee_id)
    task = SupportTask(**body.get_values(), org_id=worker.org_id, status=TaskStatus.PLANNED)
    if task.category == DutyCategory.GUIDANCE:
        task.guidance_format = task.guidance_format or GuidanceFormat.IN_PERSON
    if task.category == DutyCategory.TRANSPORT:
        task.transport_direction = task.transport_direction or TransportDirection.ARRIVAL
    check_task_schedule(task, worker)
    check_task_fields(task)
    sync_video_room(task)
    transaction.add(task)
    publish_task_change(transaction, staff, task, "task_created")
    await notify_task_change(transaction, staff, task, "task_created")
    return task


async def update_task(transaction: Transaction, user: User, task_id: UUID, body: TaskUpdate) -> None:
    task = await lock_record(transaction, select_visible_tasks(user), task_id)
    if user.role == Role.WORKER and body.get_changes() != {"status": TaskStatus.CONFIRMED}:
        raise ForbiddenError("worker_can_only_confirm")
    check_edit_conflict(task, body)
    worker = await get_record(transaction, select_visible_workers(user), task.worker_id)
    if body.assignee_id and body.assignee_id != task.assignee_id:
        await check_assignee(transaction, worker, body.assignee_id)

    previous_assignee_id, previous_status = task.assignee_id, task.status
    changed_fields = apply_changes(task, body.get_changes("status"))
    if "scheduled_at" in changed_fields:
        check_task_schedule(task, worker)
        # The worker confirmed the previous time, not this one.
        if task.status == TaskStatus.CONFIRMED:
            task.status = TaskStatus.PLANNED
    if body.status:
        change_task_status(transaction, user, task, body.status)
    check_task_fields(task)
    sync_video_room(task)
    if changed_fields:
        publish_task_change(transaction, user, task, "task_updated", fields=changed_fields)
    if previous_assignee_id and "assignee_id" in changed_fields:
        emit_resource_changed(transaction, [previous_assignee_id], "tasks")
    if task.status != previous_status:
        await close_address_deadline(transaction, user, task)
    await notify_task_update(transaction, user, task, previous_status, changed_fields)


async def unassign_open_tasks(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    await transaction.execute(
        update(SupportTask)
        .where(SupportTask.status.in_(OPEN_TASK_STATUSES), *conditions)
        .values(assignee_id=None)
    )
