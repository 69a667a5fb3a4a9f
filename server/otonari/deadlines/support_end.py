from otonari.core.runtime import Transaction
from otonari.deadlines.models import DeadlineKind
from otonari.deadlines.service import sync_deadline
from otonari.residence.queries import select_residence_record
from otonari.users.models import User
from otonari.workers.models import SupportEndReason, Worker


async def sync_support_end_deadlines(transaction: Transaction, actor: User, worker: Worker) -> None:
    """Call after the support of `worker` has ended or resumed."""
    ended_on = worker.support_ended_on
    is_missing = worker.support_end_reason == SupportEndReason.MISSING
    residence = await transaction.scalar(select_residence_record(worker.id))
    trigger_dates = {
        DeadlineKind.CONTRACT_END: ended_on,
        DeadlineKind.EMPLOYMENT_DIFFICULTY: ended_on if is_missing else None,
        DeadlineKind.RESIDENCE_RENEWAL: residence.card_expiry_date if residence and not ended_on else None,
    }
    for kind, trigger_date in trigger_dates.items():
        await sync_deadline(transaction, actor, kind, worker, worker.id, trigger_date)
