from typing import Any

from sqlalchemy import SQLColumnExpression, func, select

from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify_per_row
from otonari.organisations.models import Organisation
from otonari.workers.models import RESPONSIBLE_STAFF_ID, Worker
from otonari.workers.queries import build_filter_condition
from otonari.workers.schemas import WorkerFilter

DUE_DATE_KEY = func.concat(Worker.id, ":", Worker.meeting_due_date)


async def notify_once_per_due_date(
    transaction: Transaction, kind: str, worker_filter: WorkerFilter, recipient_id: SQLColumnExpression[Any]
) -> None:
    rows = (
        select(recipient_id)
        .join_from(Worker, Organisation, Organisation.id == Worker.org_id)
        .where(build_filter_condition(worker_filter))
    )
    content = NotificationContent(
        kind,
        NotificationCategory.MEETINGS,
        route="WorkerCase",
        params={"workerId": Worker.id, "tab": "meetings"},
        values={"dueDate": Worker.meeting_due_date},
        worker_id=Worker.id,
        deduplication_key=DUE_DATE_KEY,
    )
    await notify_per_row(transaction, rows, content)


async def send_meeting_alerts(transaction: Transaction) -> None:
    """Alert the responsible staff member to a meeting due soon. An overdue one also alerts the lead."""
    await notify_once_per_due_date(
        transaction, "meeting_due_soon", WorkerFilter.DUE_SOON, RESPONSIBLE_STAFF_ID
    )
    for recipient_id in (RESPONSIBLE_STAFF_ID, Organisation.support_lead_id):
        await notify_once_per_due_date(transaction, "meeting_overdue", WorkerFilter.OVERDUE, recipient_id)
