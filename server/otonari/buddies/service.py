from uuid import UUID

from sqlalchemy import ColumnElement, select

from otonari.accompany_requests.service import close_requests_of_pair
from otonari.buddies.candidates import IS_APPROVED_SUPPORTER
from otonari.buddies.changes import publish_supporter_change
from otonari.buddies.models import BuddyPair, PairStatus
from otonari.buddies.notifications import notify_pair_change
from otonari.buddies.queries import select_buddy_id, select_unended_pairs, select_visible_pairs
from otonari.buddies.schemas import PairCreate
from otonari.buddy_complaints.queries import build_suspension_condition
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, ForbiddenError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.tasks.models import SupportTask
from otonari.tasks.service import unassign_open_tasks
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers

# The resources whose content or visibility depends on a pair.
PAIR_RESOURCES = ("buddy-pairs", "buddy-candidates", "tasks", "events", "threads", "lessons")


async def check_pairing_allowed(transaction: Transaction, worker: Worker, supporter_id: UUID) -> None:
    """The caller holds the lock of `worker`, which serializes proposals and acceptances."""
    if await transaction.scalar(select_buddy_id(worker.id)):
        raise ConflictError("worker_has_buddy")
    if worker.employment_status == EmploymentStatus.DEPARTED or not worker.user.is_active:
        raise ConflictError("worker_not_pairable")
    # FOR SHARE makes a concurrent revocation wait, so that it finds and ends this pair.
    supporter = select(User.id).where(User.id == supporter_id, IS_APPROVED_SUPPORTER)
    if not await transaction.scalar(supporter.with_for_update(read=True)):
        raise InvalidValueError("supporter_not_pairable", field="supporter_id")
    if await transaction.scalar(select(build_suspension_condition(supporter_id))):
        raise ConflictError("supporter_suspended")


async def propose_pair(transaction: Transaction, staff: User, body: PairCreate) -> BuddyPair:
    worker = await lock_record(transaction, select_visible_workers(staff), body.worker_id)
    await check_pairing_allowed(transaction, worker, body.supporter_id)
    if await transaction.scalar(select_unended_pairs().filter_by(**body.get_values("id"))):
        raise ConflictError("pair_already_requested")
    pair = BuddyPair(**body.get_values(), org_id=worker.org_id)
    transaction.add(pair)
    publish_supporter_change(transaction, staff, pair, "pair_requested", "buddy-pairs")
    await notify_pair_change(transaction, staff, pair, "pair_requested")
    return pair


async def accept_pair(transaction: Transaction, user: User, pair_id: UUID) -> None:
    pair = await get_record(transaction, select_visible_pairs(user), pair_id)
    if user.id != pair.supporter_id:
        raise ForbiddenError("forbidden")
    # The worker is locked before the pair, because the first acceptance ends the other proposals.
    worker = await lock_record(transaction, select(Worker), pair.worker_id)
    pair = await lock_record(transaction, select_visible_pairs(user), pair_id)
    if pair.status == PairStatus.ACTIVE:
        return
    await check_pairing_allowed(transaction, worker, user.id)
    if pair.status == PairStatus.ENDED:
        raise ConflictError("pair_withdrawn")
    pair.status = PairStatus.ACTIVE
    pair.started_at = get_now()
    publish_supporter_change(transaction, user, pair, "pair_started", *PAIR_RESOURCES)
    await notify_pair_change(transaction, user, pair, "pair_started")
    await end_matching_pairs(
        transaction, user, (BuddyPair.worker_id == worker.id) & (BuddyPair.id != pair.id)
    )


def get_end_action(actor: User, pair: BuddyPair) -> str:
    if pair.started_at:
        return "pair_ended"
    return "pair_declined" if actor.id == pair.supporter_id else "pair_withdrawn"


async def end_matching_pairs(transaction: Transaction, actor: User, condition: ColumnElement[bool]) -> None:
    statement = select_unended_pairs().where(condition).with_for_update(of=BuddyPair, key_share=True)
    for pair in await transaction.scalars(statement.execution_options(populate_existing=True)):
        pair.status = PairStatus.ENDED
        pair.ended_at = get_now()
        await close_requests_of_pair(transaction, actor, pair)
        await unassign_open_tasks(
            transaction, SupportTask.worker_id == pair.worker_id, SupportTask.assignee_id == pair.supporter_id
        )
        action = get_end_action(actor, pair)
        publish_supporter_change(transaction, actor, pair, action, *PAIR_RESOURCES)
        await notify_pair_change(transaction, actor, pair, action)


async def end_pair(transaction: Transaction, user: User, pair_id: UUID) -> None:
    pair = await get_record(transaction, select_visible_pairs(user), pair_id)
    await end_matching_pairs(transaction, user, BuddyPair.id == pair.id)
