from uuid import UUID

from otonari.cases.service import publish_case_change
from otonari.core.clock import get_japan_today, get_now
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.deadlines.models import DeadlineKind
from otonari.deadlines.service import sync_deadline
from otonari.job_change_cases.models import JobChangeCase, JobChangeStatus
from otonari.job_change_cases.queries import select_open_case_id, select_visible_job_change_cases
from otonari.job_change_cases.schemas import JobChangeCaseCreate, JobChangeCaseUpdate
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers

AFFECTED_RESOURCES = ("job-change-cases", "workers")


async def open_case(transaction: Transaction, case: JobChangeCase, worker: Worker) -> None:
    if worker.employment_status == EmploymentStatus.DEPARTED:
        raise ConflictError("job_change_after_departure")
    open_case_id = await transaction.scalar(select_open_case_id(worker.id))
    if open_case_id:
        raise ConflictError("job_change_already_open")
    case.status = JobChangeStatus.OPEN
    case.closed_at = None
    case.previous_employment_status = worker.employment_status
    worker.employment_status = EmploymentStatus.JOB_CHANGE


def end_case(case: JobChangeCase, worker: Worker, status: JobChangeStatus) -> None:
    # A worker whose support has ended meanwhile stays departed.
    if case.status == JobChangeStatus.OPEN and worker.employment_status == EmploymentStatus.JOB_CHANGE:
        worker.employment_status = case.previous_employment_status
    case.status = status
    case.closed_at = case.closed_at or get_now()


async def notify_letter_written(transaction: Transaction, staff: User, case: JobChangeCase) -> None:
    content = NotificationContent(
        "reference_letter_written",
        NotificationCategory.TASKS,
        route="ReferenceLetter",
        params={"caseId": case.id},
        actor_id=staff.id,
        deduplication_key=str(case.id),
    )
    await notify(transaction, [case.worker_id], content)


async def create_case(transaction: Transaction, staff: User, body: JobChangeCaseCreate) -> JobChangeCase:
    worker = await lock_record(transaction, select_visible_workers(staff), body.worker_id)
    case = JobChangeCase(**body.get_values(), org_id=worker.org_id)
    await open_case(transaction, case, worker)
    transaction.add(case)
    publish_case_change(transaction, staff, case, "job_change_opened", AFFECTED_RESOURCES, reason=case.reason)
    await sync_deadline(
        transaction, staff, DeadlineKind.EMPLOYMENT_DIFFICULTY, worker, case.id, get_japan_today()
    )
    return case


async def update_case(
    transaction: Transaction, staff: User, case_id: UUID, body: JobChangeCaseUpdate
) -> None:
    case = await lock_record(transaction, select_visible_job_change_cases(staff), case_id)
    check_edit_conflict(case, body)
    if body.reference_letter_html and not case.reference_letter_html:
        await notify_letter_written(transaction, staff, case)

    fields = apply_changes(case, body.get_changes("status"))
    if fields:
        publish_case_change(transaction, staff, case, "job_change_updated", AFFECTED_RESOURCES, fields=fields)
    if body.status in (None, case.status):
        return
    worker = await lock_record(transaction, select_visible_workers(staff), case.worker_id)
    if body.status == JobChangeStatus.OPEN:
        await open_case(transaction, case, worker)
        publish_case_change(transaction, staff, case, "job_change_reopened", AFFECTED_RESOURCES)
    else:
        end_case(case, worker, body.status)
        publish_case_change(transaction, staff, case, f"job_change_{case.status}", AFFECTED_RESOURCES)
