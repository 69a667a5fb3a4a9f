from uuid import UUID

from otonari.buddies.models import BuddyPair, PairStatus
from otonari.core.clock import get_now
from otonari.core.runtime import open_transaction
from tests.support.dates import format_relative_date, format_relative_time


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


async def propose_pair(staff, worker, supporter):
    """Return the path of the new pair."""
    pair = await staff.post_json("/buddy-pairs", {"workerId": worker.id, "supporterId": supporter.id})
    return f"/buddy-pairs/{pair['id']}"


def build_accompany_body(**fields):
    return {"purposeKey": "dentist", "date": format_relative_time(days=3), "meetingPoint": "Station"} | fields


async def request_accompaniment(worker, **fields):
    """Return the path of the new request."""
    request = await worker.post_json("/accompany-requests", build_accompany_body(**fields))
    return f"/accompany-requests/{request['id']}"


def build_visit_body(worker_id, **fields):
    return {"workerId": worker_id, "date": format_relative_date(0), "note": "We had tea."} | fields
