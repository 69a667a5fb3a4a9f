from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, select

from otonari.audit.service import record_audit_event
from otonari.core.clock import get_japan_today
from otonari.core.runtime import Transaction
from otonari.deadlines.dates import calculate_filing_window, calculate_fiscal_year_end
from otonari.deadlines.models import DeadlineKind
from otonari.legal import RECORD_RETENTION_YEARS
from otonari.residence.models import ResidenceRecord
from otonari.scheduler.service import DAILY, ScheduledJob
from otonari.users.models import User
from otonari.workers.models import Worker


def calculate_retention_end(contract_ended_on: date) -> date:
    """Return the last day on which the residence record must exist."""
    year_end = calculate_fiscal_year_end(contract_ended_on)
    _, notification_due_on = calculate_filing_window(DeadlineKind.ANNUAL_NOTIFICATION, year_end)
    return max(contract_ended_on + relativedelta(years=RECORD_RETENTION_YEARS), notification_due_on)


async def erase_expired_residence_records(transaction: Transaction) -> None:
    """Erase the records of deleted accounts whose retention period has ended."""
    rows = await transaction.execute(
        select(ResidenceRecord.id, Worker.id, Worker.support_ended_on)
        .join(Worker, Worker.id == ResidenceRecord.worker_id)
        .join(User, User.id == Worker.id)
        .where(User.deleted_at.is_not(None))
    )
    for record_id, worker_id, ended_on in rows:
        if ended_on and calculate_retention_end(ended_on) < get_japan_today():
            await transaction.execute(delete(ResidenceRecord).where(ResidenceRecord.id == record_id))
            record_audit_event(transaction, None, "residence_erased", record_id, worker_id)


JOBS = [ScheduledJob(erase_expired_residence_records, DAILY)]
