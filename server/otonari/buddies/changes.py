"""Locking and change events shared by pairs, accompaniment requests and visit logs."""

from uuid import UUID

from otonari.buddies.models import BuddyPair, PairStatus, SupporterRecord
from otonari.buddies.queries import select_visible_pairs
from otonari.cases.service import publish_case_change
from otonari.core.runtime import Transaction
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User


def publish_supporter_change(
    transaction: Transaction, actor: User | None, record: SupporterRecord, action: str, *resources: str
) -> None:
    """Like publish_case_change, and also emit to the record's supporter."""
    publish_case_change(transaction, actor, record, action, resources)
    emit_resource_changed(transaction, [record.supporter_id], *resources)


async def lock_active_pair(transaction: Transaction, user: User, worker_id: UUID) -> BuddyPair | None:
    """Return the worker's active pair if `user` can see it, and keep it from ending before the commit."""
    return await transaction.scalar(
        select_visible_pairs(user)
        .where(BuddyPair.worker_id == worker_id, BuddyPair.status == PairStatus.ACTIVE)
        .with_for_update(of=BuddyPair, key_share=True)
    )
