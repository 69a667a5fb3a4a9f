"""The changes of employment status that staff record: arrival, and the end of support."""

from datetime import date
from uuid import UUID

from otonari.core.clock import get_japan_today
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes
from otonari.core.validation import check_not_in_future
from otonari.deadlines.support_end import sync_support_end_deadlines
from otonari.job_change_cases.queries import select_open_case_id
from otonari.users.hooks import run_account_hooks
from otonari.users.models import User
from otonari.workers.meeting_status import refresh_meeting_status
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers
from otonari.workers.schemas import ArrivalConfirmation, SupportEnd
from otonari.workers.service import get_initial_status, publish_worker_change


async def confirm_arrival(
    transaction: Transaction, staff: User, worker_id: UUID, body: ArrivalConfirmation
) -> None:
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    if worker.employment_status != EmploymentStatus.PRE_ENTRY:
        raise ConflictError("arrival_requires_pre_entry")
    check_not_in_future(body.arrival_date, field="arrival_date")
    worker.arrival_date = body.arrival_date
    worker.employment_status = EmploymentStatus.EMPLOYED
    await refresh_meeting_status(transaction, worker)
    publish_worker_change(transaction, staff, worker, "arrival_confirmed", **body.get_values())


def check_support_end_date(worker: Worker, end_date: date) -> None:
    check_not_in_future(end_date, field="support_ended_on")
    if worker.employment_status == EmploymentStatus.PRE_ENTRY or worker.arrival_date is None:
        return
    # A worker whose job change opened before entry has an arrival_date in the future.
    if end_date < worker.arrival_date <= get_japan_today():
        raise InvalidValueError("support_end_before_arrival", field="support_ended_on")


async def end_support(transaction: Transaction, staff: User, worker_id: UUID, body: SupportEnd) -> None:
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    if worker.employment_status == EmploymentStatus.DEPARTED:
        raise ConflictError("support_already_ended")
    check_support_end_date(worker, body.support_ended_on)
    apply_changes(worker, body.get_values())
    worker.employment_status = EmploymentStatus.DEPARTED
    await refresh_meeting_status(transaction, worker)
    await sync_support_end_deadlines(transaction, staff, worker)
    await run_account_hooks("release_user", transaction, staff, worker.user)
    publish_worker_change(transaction, staff, worker, "support_ended", **body.get_values())


async def derive_resumed_status(transaction: Transaction, worker: Worker) -> EmploymentStatus:
    open_case_id = await transaction.scalar(select_open_case_id(worker.id))
    return EmploymentStatus.JOB_CHANGE if open_case_id else get_initial_status(worker.arrival_date)


async def resume_support(transaction: Transaction, staff: User, worker_id: UUID) -> None:
    """Undo end_support. The commitments that it released are not restored."""
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    if worker.employment_status != EmploymentStatus.DEPARTED:
        return
    worker.support_ended_on = None
    worker.support_end_reason = None
    worker.employment_status = await derive_resumed_status(transaction, worker)
    await refresh_meeting_status(transaction, worker)
    await sync_support_end_deadlines(transaction, staff, worker)
    publish_worker_change(transaction, staff, worker, "support_resumed")
