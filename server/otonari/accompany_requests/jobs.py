from datetime import timedelta

from sqlalchemy import select, update

from otonari.accompany_requests.models import AccompanyRequest, AccompanyStatus
from otonari.cases.service import publish_case_change
from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify_per_row
from otonari.organisations.models import Organisation
from otonari.scheduler.service import EVERY_FIVE_MINUTES, ScheduledJob
from otonari.workers.models import RESPONSIBLE_STAFF_ID, Worker

RESPONSE_TIMEOUT = timedelta(hours=24)


async def escalate_unanswered_requests(transaction: Transaction) -> None:
    """Escalate each request that has been pending for RESPONSE_TIMEOUT to the responsible staff member."""
    now = get_now()
    is_pending = AccompanyRequest.status == AccompanyStatus.PENDING
    escalated_requests = await transaction.scalars(
        update(AccompanyRequest)
        .where(
            is_pending,
            AccompanyRequest.escalated_at.is_(None),
            AccompanyRequest.created_at <= now - RESPONSE_TIMEOUT,
        )
        .values(escalated_at=now)
        .returning(AccompanyRequest)
    )
    for request in escalated_requests:
        publish_case_change(transaction, None, request, "accompany_escalated", ["accompany-requests"])

    recipient_rows = (
        select(RESPONSIBLE_STAFF_ID)
        .select_from(AccompanyRequest)
        .join(Worker, Worker.id == AccompanyRequest.worker_id)
        .join(Organisation, Organisation.id == AccompanyRequest.org_id)
        .where(is_pending, AccompanyRequest.escalated_at == now)
    )
    content = NotificationContent(
        "accompany_escalated",
        NotificationCategory.REQUESTS,
        route="AccompanyRequest",
        params={"requestId": AccompanyRequest.id},
        worker_id=AccompanyRequest.worker_id,
    )
    await notify_per_row(transaction, recipient_rows, content)


JOBS = [ScheduledJob(escalate_unanswered_requests, EVERY_FIVE_MINUTES)]
