from datetime import timedelta

from sqlalchemy import delete, exists

from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.notifications.meeting_alerts import DUE_DATE_KEY
from otonari.notifications.models import Notification
from otonari.workers.models import Worker

RETENTION_PERIOD = timedelta(days=180)


async def delete_old_notifications(transaction: Transaction) -> None:
    """An alert for a worker's current due date stays, because only its row prevents a repeat."""
    is_for_current_due_date = exists().where(
        Worker.id == Notification.worker_id, Notification.deduplication_key == DUE_DATE_KEY
    )
    await transaction.execute(
        delete(Notification).where(
            Notification.created_at < get_now() - RETENTION_PERIOD, ~is_for_current_due_date
        ),
        execution_options={"synchronize_session": False},
    )
