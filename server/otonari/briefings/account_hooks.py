from otonari.briefings.queries import select_visible_briefings
from otonari.briefings.schemas import BriefingResponse
from otonari.core.runtime import Transaction
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    return {"briefings": await export_records(transaction, select_visible_briefings(user), BriefingResponse)}
