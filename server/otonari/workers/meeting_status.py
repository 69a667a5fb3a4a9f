"""The values on a worker that derive from their meetings."""

from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, select

from otonari.core.runtime import Transaction
from otonari.legal import MEETING_INTERVAL_MONTHS
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.meetings.queries import HAS_PENDING_REPORT
from otonari.workers.models import EmploymentStatus, Worker

MEETING_TOTALS = select(func.max(Meeting.held_at), func.count().filter(HAS_PENDING_REPORT)).where(
    Meeting.worker_id == bindparam("worker_id"), Meeting.status != MeetingStatus.VOIDED
)


def calculate_meeting_due_date(worker: Worker) -> date | None:
    if worker.employment_status == EmploymentStatus.DEPARTED:
        return None
    start_date = worker.meeting_interval_start_date
    # relativedelta clamps to the end of a shorter month.
    return start_date + relativedelta(months=MEETING_INTERVAL_MONTHS) if start_date else None


async def refresh_meeting_status(transaction: Transaction, worker: Worker) -> None:
    """Recompute the derived columns. The caller holds the row lock of `worker`."""
    result = await transaction.execute(MEETING_TOTALS, {"worker_id": worker.id})
    worker.last_meeting_at, worker.pending_report_count = result.one()
    worker.meeting_due_date = calculate_meeting_due_date(worker)
