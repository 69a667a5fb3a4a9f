from datetime import date
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import update

from otonari.audit.service import record_audit_event
from otonari.cases.events import emit_case_changed
from otonari.core.clock import get_japan_today
from otonari.core.errors import ConflictError, ForbiddenError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User
from otonari.users.service import check_active_staff, check_email_available, lock_active_user
from otonari.workers.assignments import set_assigned_staff
from otonari.workers.meeting_status import calculate_meeting_due_date, refresh_meeting_status
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers
from otonari.workers.schemas import EditableStatus, WorkerCreate, WorkerUpdate

USER_FIELDS = ("display_name", "language", "email", "phone")


async def allocate_case_numbers(transaction: Transaction, org_id: UUID | None, count: int) -> list[str]:
    result = await transaction.scalars(
        update(Organisation)
        .where(Organisation.id == org_id)
        .values(last_case_sequence=Organisation.last_case_sequence + count)
        .returning(Organisation.last_case_sequence)
    )
    last_sequence = result.one()
    return [f"W-{sequence:04d}" for sequence in range(last_sequence - count + 1, last_sequence + 1)]


def get_initial_status(arrival_date: date | None) -> EmploymentStatus:
    has_arrived = arrival_date is not None and arrival_date <= get_japan_today()
    return EmploymentStatus.EMPLOYED if has_arrived else EmploymentStatus.PRE_ENTRY


def check_last_meeting_date(last_meeting_date: date | None) -> None:
    check_not_in_future(last_meeting_date, field="imported_last_meeting_date")


def build_worker(staff: User, body: WorkerCreate, case_number: str) -> Worker:
    user_values = {name: getattr(body, name) for name in USER_FIELDS}
    worker = Worker(
        **body.get_values(*USER_FIELDS, "employer_name", "employment_status"),
        user=User(id=body.id, role=Role.WORKER, org_id=staff.org_id, **user_values),
        org_id=staff.org_id,
        case_number=case_number,
        assigned_staff_id=staff.id,
        employer_name=body.employer_name or staff.org_name,
        employment_status=body.employment_status or get_initial_status(body.arrival_date),
    )
    worker.meeting_due_date = calculate_meeting_due_date(worker)
    return worker


def publish_worker_change(
    transaction: Transaction, actor: User, worker: Worker, action: str, **details: object
) -> None:
    record_audit_event(transaction, actor, action, worker.id, worker.id, **details)
    emit_case_changed(transaction, worker.org_id, worker.id, "workers")


async def create_worker(transaction: Transaction, staff: User, body: WorkerCreate) -> Worker:
    check_last_meeting_date(body.imported_last_meeting_date)
    await check_email_available(transaction, body.email)
    [case_number] = await allocate_case_numbers(transaction, staff.org_id, 1)
    worker = build_worker(staff, body, case_number)
    transaction.add(worker)
    await transaction.flush()
    publish_worker_change(transaction, staff, worker, "worker_created")
    return worker


async def check_user_changes(transaction: Transaction, user: User, changes: dict[str, Any]) -> None:
    if changes:
        await lock_active_user(transaction, user)
    if changes.get("email", user.email) != user.email:
        # Staff who could redirect the sign-in codes could sign in as the worker.
        if user.first_signed_in_at:
            raise ForbiddenError("email_owned_by_worker", field="email")
        await check_email_available(transaction, changes["email"])


async def update_worker(transaction: Transaction, staff: User, worker_id: UUID, body: WorkerUpdate) -> None:
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    check_edit_conflict(worker, body)
    check_edit_conflict(worker.user, body)
    check_last_meeting_date(body.imported_last_meeting_date)
    user_changes = {name: value for name, value in body.get_changes().items() if name in USER_FIELDS}
    await check_user_changes(transaction, worker.user, user_changes)
    if body.employment_status and worker.employment_status not in get_args(EditableStatus):
        raise ConflictError("status_not_editable", field="employment_status")
    if body.assigned_staff_id:
        await check_active_staff(
            transaction, worker.org_id, body.assigned_staff_id, field="assigned_staff_id"
        )
        await set_assigned_staff(transaction, staff, [worker], body.assigned_staff_id)

    changed_fields = apply_changes(worker.user, user_changes)
    changed_fields += apply_changes(worker, body.get_changes(*USER_FIELDS))
    await refresh_meeting_status(transaction, worker)
    if changed_fields:
        publish_worker_change(transaction, staff, worker, "worker_updated", fields=changed_fields)
