"""The changes that staff make to deadlines directly."""

from uuid import UUID

from otonari.core.errors import ConflictError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.deadlines import service
from otonari.deadlines.models import Deadline, DeadlineKind
from otonari.deadlines.queries import select_visible_deadlines
from otonari.deadlines.schemas import DeadlineCreate, DeadlineUpdate
from otonari.organisations.models import Organisation
from otonari.users.models import User
from otonari.workers.queries import select_visible_workers


async def create_deadline(transaction: Transaction, staff: User, body: DeadlineCreate) -> None:
    owner = (
        await get_record(transaction, select_visible_workers(staff), body.worker_id)
        if body.worker_id
        else await transaction.get_one(Organisation, staff.org_id)
    )
    deadline = service.build_deadline(DeadlineKind.SUPPORT_PLAN_CHANGE, owner, body.id, body.trigger_date)
    deadline.id, deadline.note = body.id, body.note
    service.add_deadline(transaction, staff, deadline)


async def check_can_reopen(transaction: Transaction, deadline: Deadline) -> None:
    source_deadlines = await service.list_source_deadlines(transaction, deadline.kind, deadline.source_id)
    if not all(source_deadline.closed_on for source_deadline in source_deadlines):
        raise ConflictError("deadline_superseded")


async def update_deadline(
    transaction: Transaction, staff: User, deadline_id: UUID, body: DeadlineUpdate
) -> None:
    deadline = await lock_record(transaction, select_visible_deadlines(staff), deadline_id)
    check_edit_conflict(deadline, body)
    changes = body.get_changes()
    check_not_in_future(body.closed_on, field="closed_on")
    if deadline.closed_on and changes.get("closed_on", deadline.closed_on) is None:
        await check_can_reopen(transaction, deadline)

    changed_fields = apply_changes(deadline, changes)
    if "closed_on" in changed_fields:
        deadline.closed_by_id = staff.id if deadline.closed_on else None
        action = "deadline_closed" if deadline.closed_on else "deadline_reopened"
        service.publish_deadline_change(transaction, staff, deadline, action)
    elif changed_fields:
        service.publish_deadline_change(transaction, staff, deadline, "deadline_updated")
