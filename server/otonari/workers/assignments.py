"""Changes the assigned staff member of cases."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from otonari.audit.service import record_audit_event
from otonari.core.errors import NotFoundError
from otonari.core.runtime import Transaction
from otonari.deadlines.service import open_plan_change_deadline
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.organisations.models import Organisation
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids
from otonari.users.service import check_active_staff
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers
from otonari.workers.schemas import WorkerAssignment

# Among staff, only the assigned staff member and the support lead may read these.
RESTRICTED_RESOURCES = ("consultations", "self-checks")


async def lock_workers(transaction: Transaction, statement: Select[Worker]) -> Sequence[Worker]:
    """Lock in id order, so that two overlapping assignments cannot deadlock."""
    result = await transaction.scalars(
        statement.order_by(Worker.id).with_for_update(of=Worker, key_share=True)
    )
    return result.all()


async def open_reassignment_deadline(
    transaction: Transaction, actor: User | None, workers: list[Worker]
) -> None:
    """A change of several cases is one notification to immigration, so it has one deadline."""
    supported_workers = [
        worker
        for worker in workers
        if worker.assigned_staff_id and worker.employment_status != EmploymentStatus.DEPARTED
    ]
    if len(supported_workers) == 1:
        await open_plan_change_deadline(transaction, actor, supported_workers[0])
    elif supported_workers:
        organisation = await transaction.get_one(Organisation, workers[0].org_id)
        await open_plan_change_deadline(transaction, actor, organisation)


async def set_assigned_staff(
    transaction: Transaction, actor: User | None, workers: Sequence[Worker], staff_id: UUID | None
) -> None:
    """`workers` are locked and belong to one organisation."""
    changed_workers = [worker for worker in workers if worker.assigned_staff_id != staff_id]
    if not changed_workers:
        return
    await open_reassignment_deadline(transaction, actor, changed_workers)
    for worker in changed_workers:
        details = {"previous_staff_id": worker.assigned_staff_id, "assigned_staff_id": staff_id}
        record_audit_event(transaction, actor, "staff_assigned", worker.id, worker.id, **details)
        worker.assigned_staff_id = staff_id
    staff_ids = select_active_staff_ids(changed_workers[0].org_id)
    emit_resource_changed(transaction, staff_ids, "workers", *RESTRICTED_RESOURCES)
    emit_resource_changed(transaction, [worker.id for worker in changed_workers], "workers")
    if staff_id:
        content = NotificationContent(
            "cases_assigned",
            NotificationCategory.TASKS,
            route="Workers",
            values={"caseCount": len(changed_workers)},
            actor_id=actor.id if actor else None,
        )
        await notify(transaction, [staff_id], content)


async def assign_workers(transaction: Transaction, staff: User, body: WorkerAssignment) -> None:
    workers = await lock_workers(
        transaction, select_visible_workers(staff).where(Worker.id.in_(body.worker_ids))
    )
    if len(workers) != len(set(body.worker_ids)):
        raise NotFoundError("not_found", field="worker_ids")
    await check_active_staff(
        transaction, workers[0].org_id, body.assigned_staff_id, field="assigned_staff_id"
    )
    await set_assigned_staff(transaction, staff, workers, body.assigned_staff_id)


async def transfer_cases(
    transaction: Transaction,
    actor: User | None,
    org_id: UUID,
    *,
    from_staff_id: UUID | None,
    to_staff_id: UUID | None,
) -> None:
    """Move every case of one staff member to another. An id of None means unassigned."""
    statement = select(Worker).where(Worker.org_id == org_id, Worker.assigned_staff_id == from_staff_id)
    await set_assigned_staff(transaction, actor, await lock_workers(transaction, statement), to_staff_id)
