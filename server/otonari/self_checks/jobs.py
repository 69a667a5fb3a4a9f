from sqlalchemy import exists, func, select

from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify_per_row
from otonari.scheduler.service import DAILY, ScheduledJob
from otonari.self_checks.models import SelfCheck
from otonari.workers.models import Worker
from otonari.workers.queries import build_filter_condition
from otonari.workers.schemas import WorkerFilter


async def send_self_check_invitations(transaction: Transaction) -> None:
    has_answered = exists().where(SelfCheck.worker_id == Worker.id, SelfCheck.meeting_id.is_(None))
    content = NotificationContent(
        "self_check_open",
        NotificationCategory.MEETINGS,
        route="Meetings",
        deduplication_key=func.concat(Worker.meeting_due_date),
    )
    rows = select(Worker.id).where(build_filter_condition(WorkerFilter.DUE_SOON), ~has_answered)
    await notify_per_row(transaction, rows, content)


JOBS = [ScheduledJob(send_self_check_invitations, DAILY)]
