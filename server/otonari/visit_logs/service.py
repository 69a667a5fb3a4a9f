from uuid import UUID

from otonari.accompany_requests.models import AccompanyStatus
from otonari.accompany_requests.queries import select_visible_requests
from otonari.accompany_requests.service import change_request_status
from otonari.buddies.changes import lock_active_pair, publish_supporter_change
from otonari.core.errors import NotFoundError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.users.models import User
from otonari.visit_logs.models import VisitLog
from otonari.visit_logs.queries import select_visible_visit_logs
from otonari.visit_logs.schemas import VisitLogCreate, VisitLogUpdate


async def save_visit_log(transaction: Transaction, supporter: User, visit_log: VisitLog, action: str) -> None:
    pair = await lock_active_pair(transaction, supporter, visit_log.worker_id)
    if pair is None:
        raise NotFoundError("not_paired")
    check_not_in_future(visit_log.date, field="date")
    visit_log.org_id = pair.org_id
    transaction.add(visit_log)
    publish_supporter_change(transaction, supporter, visit_log, action, "visit-logs")


async def create_visit_log(transaction: Transaction, supporter: User, body: VisitLogCreate) -> None:
    visit_log = VisitLog(**body.get_values("request_id"), supporter_id=supporter.id)
    await save_visit_log(transaction, supporter, visit_log, "visit_logged")
    if body.request_id:
        requests = select_visible_requests(supporter).filter_by(worker_id=body.worker_id)
        request = await lock_record(transaction, requests, body.request_id)
        change_request_status(transaction, supporter, request, AccompanyStatus.DONE)
        visit_log.request_id = request.id


async def update_visit_log(
    transaction: Transaction, supporter: User, visit_log_id: UUID, body: VisitLogUpdate
) -> None:
    visit_log = await lock_record(transaction, select_visible_visit_logs(supporter), visit_log_id)
    check_edit_conflict(visit_log, body)
    apply_changes(visit_log, body.get_changes())
    await save_visit_log(transaction, supporter, visit_log, "visit_log_updated")
