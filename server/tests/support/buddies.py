from uuid import UUID

from otonari.buddies.models import BuddyPair, PairStatus
from otonari.core.clock import get_now
from otonari.core.runtime import open_transaction


async def pair_users(factory, worker, supporter):
    """Make `supporter` the active buddy of `worker`, without notifications, and return the pair's id."""
    pair = BuddyPair(
        worker_id=UUID(worker.id),
        org_id=UUID(worker.user["orgId"]),
        supporter_id=UUID(supporter.id),
        status=PairStatus.ACTIVE,
        started_at=get_now(),
    )
    async with open_transaction(factory.runtime) as transaction:
        transaction.add(pair)
    return str(pair.id)
