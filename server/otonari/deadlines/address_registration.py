from otonari.core.clock import to_japan_date
from otonari.core.runtime import Transaction
from otonari.deadlines.models import DeadlineKind
from otonari.deadlines.service import list_source_deadlines, publish_deadline_change
from otonari.tasks.models import SupportTask, TaskStatus
from otonari.users.models import User


async def close_address_deadline(transaction: Transaction, actor: User, task: SupportTask) -> None:
    """Close the address deadline if `task` is an address registration done on or after the move-in date."""
    if task.template_key != "address" or task.status != TaskStatus.DONE:
        return
    done_on = to_japan_date(task.effective_at)
    for deadline in await list_source_deadlines(
        transaction, DeadlineKind.ADDRESS_REGISTRATION, task.worker_id
    ):
        if deadline.closed_on is None and deadline.trigger_date <= done_on:
            deadline.closed_on, deadline.closed_by_id = done_on, actor.id
            publish_deadline_change(transaction, actor, deadline, "deadline_closed")
