from otonari.core.runtime import Transaction
from otonari.self_checks.queries import select_visible_self_checks
from otonari.self_checks.schemas import SelfCheckResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    return {
        "selfChecks": await export_records(transaction, select_visible_self_checks(user), SelfCheckResponse)
    }
