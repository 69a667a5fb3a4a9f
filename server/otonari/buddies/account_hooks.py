from otonari.accompany_requests.queries import select_visible_requests
from otonari.accompany_requests.schemas import AccompanyRequestResponse
from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import select_visible_pairs
from otonari.buddies.schemas import PairResponse
from otonari.buddies.service import end_matching_pairs
from otonari.core.runtime import Transaction
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User
from otonari.visit_logs.queries import select_visible_visit_logs
from otonari.visit_logs.schemas import VisitLogResponse


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    is_member = (BuddyPair.worker_id == user.id) | (BuddyPair.supporter_id == user.id)
    await end_matching_pairs(transaction, actor, is_member)


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role not in (Role.WORKER, Role.SUPPORTER):
        return {}
    return {
        "buddyPairs": await export_records(transaction, select_visible_pairs(user), PairResponse),
        "accompanyRequests": await export_records(
            transaction, select_visible_requests(user), AccompanyRequestResponse
        ),
        "visitLogs": await export_records(transaction, select_visible_visit_logs(user), VisitLogResponse),
    }
