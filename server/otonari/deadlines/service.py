"""Creates deadlines from their events. Any service may call this one, so it imports no feature service."""

from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.core.clock import get_japan_today
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes
from otonari.deadlines.dates import calculate_filing_window
from otonari.deadlines.models import Deadline, DeadlineKind
from otonari.organisations.models import Organisation
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids
from otonari.workers.models import Worker

# The app caches the calendar under "tasks".
AFFECTED_RESOURCES = ("deadlines", "readiness", "tasks")
# One source triggers these again, such as a housing record at each move.
RECURRING_KINDS = (
    DeadlineKind.ADDRESS_REGISTRATION,
    DeadlineKind.CONTRACT_END,
    DeadlineKind.EMPLOYMENT_DIFFICULTY,
    DeadlineKind.RESIDENCE_RENEWAL,
)

DeadlineOwner = Worker | Organisation


def calculate_deadline_dates(kind: DeadlineKind, trigger_date: date) -> dict[str, date]:
    opens_on, due_on = calculate_filing_window(kind, trigger_date)
    return {
        "trigger_date": trigger_date,
        "opens_on": opens_on,
        "due_on": due_on,
        "next_reminder_on": opens_on,
    }


def build_deadline_values(
    kind: DeadlineKind, owner: DeadlineOwner, source_id: UUID, trigger_date: date
) -> dict[str, Any]:
    org_id, worker_id = (owner.org_id, owner.id) if isinstance(owner, Worker) else (owner.id, None)
    values = {"id": uuid4(), "org_id": org_id, "worker_id": worker_id, "kind": kind, "source_id": source_id}
    return {**values, **calculate_deadline_dates(kind, trigger_date)}


def build_deadline(kind: DeadlineKind, owner: DeadlineOwner, source_id: UUID, trigger_date: date) -> Deadline:
    return Deadline(**build_deadline_values(kind, owner, source_id, trigger_date))


def publish_deadline_change(
    transaction: Transaction, actor: User | None, deadline: Deadline, action: str
) -> None:
    record_audit_event(
        transaction,
        actor,
        action,
        deadline.id,
        deadline.worker_id,
        deadline_kind=deadline.kind,
        due_on=deadline.due_on,
        closed_on=deadline.closed_on,
    )
    staff_ids = select_active_staff_ids(deadline.org_id)
    emit_resource_changed(transaction, staff_ids, *AFFECTED_RESOURCES)


async def list_source_deadlines(
    transaction: Transaction, kind: DeadlineKind, source_id: UUID
) -> list[Deadline]:
    statement = select(Deadline).where(Deadline.source_id == source_id, Deadline.kind == kind)
    return list(await transaction.scalars(statement.with_for_update(of=Deadline)))


def add_deadline(transaction: Transaction, actor: User | None, deadline: Deadline) -> None:
    transaction.add(deadline)
    publish_deadline_change(transaction, actor, deadline, "deadline_created")


async def sync_deadline(
    transaction: Transaction,
    actor: User | None,
    kind: DeadlineKind,
    owner: DeadlineOwner,
    source_id: UUID,
    trigger_date: date | None,
) -> None:
    """Create, move or (if `trigger_date` is None) withdraw the open deadline of the record `source_id`.

    Safe to call on every save of that record. A closed deadline is never changed.
    """
    deadlines = await list_source_deadlines(transaction, kind, source_id)
    if any(deadline.trigger_date == trigger_date for deadline in deadlines if not deadline.closed_on):
        return
    open_deadline = next((deadline for deadline in deadlines if not deadline.closed_on), None)
    is_filed = any(
        deadline.trigger_date == trigger_date or kind not in RECURRING_KINDS
        for deadline in deadlines
        if deadline.closed_on
    )
    if trigger_date is None or is_filed:
        if open_deadline:
            await transaction.delete(open_deadline)
            publish_deadline_change(transaction, actor, open_deadline, "deadline_withdrawn")
    elif open_deadline:
        apply_changes(open_deadline, calculate_deadline_dates(kind, trigger_date))
        publish_deadline_change(transaction, actor, open_deadline, "deadline_updated")
    else:
        add_deadline(transaction, actor, build_deadline(kind, owner, source_id, trigger_date))


async def open_plan_change_deadline(
    transaction: Transaction, actor: User | None, owner: DeadlineOwner
) -> None:
    """Record that the support staff of `owner` changed today. An earlier open deadline keeps its date."""
    kind = DeadlineKind.SUPPORT_PLAN_CHANGE
    if all(deadline.closed_on for deadline in await list_source_deadlines(transaction, kind, owner.id)):
        add_deadline(transaction, actor, build_deadline(kind, owner, owner.id, get_japan_today()))
