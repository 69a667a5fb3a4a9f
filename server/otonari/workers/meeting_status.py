"""The values on a worker that derive from their meetings."""

from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from otonari.core.clock import to_japan_date
from otonari.core.runtime import Transaction
from otonari.legal import MEETING_INTERVAL_MONTHS
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.meetings.queries import HAS_PENDING_REPORT
from otonari.workers.models import EmploymentStatus, Worker


def calculate_meeting_due_date(worker: Worker) -> date | None:
    if worker.employment_status == EmploymentStatus.DEPARTED:
        return None
    recorded_date = to_japan_date(worker.last_meeting_at) if worker.last_meeting_at else None
    meeting_dates = [day for day in (recorded_date, worker.imported_last_meeting_date) if day]
    start_date = max(meeting_dates, default=worker.arrival_date)
    # relativedelta clamps to the end of a shorter month.
    return start_date + relativedelta(months=MEETING_INTERVAL_MONTHS) if start_date else None


async def refresh_meeting_status(transaction: Transaction, worker: Worker) -> None:
    """Recompute the derived columns. The caller holds the row lock of `worker`."""
    result = await transaction.execute(
        select(func.max(Meeting.held_at), func.count().filter(HAS_PENDING_REPORT)).where(
            Meeting.worker_id == worker.id, Meeting.status != MeetingStatus.VOIDED
        )
    )
    worker.last_meeting_at, worker.pending_report_count = result.one()
    worker.meeting_due_date = calculate_meeting_due_date(worker)
