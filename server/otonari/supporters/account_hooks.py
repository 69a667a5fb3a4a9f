from sqlalchemy import update

from otonari.core.runtime import Transaction
from otonari.supporters.models import SupporterProfile
from otonari.supporters.queries import select_visible_supporters
from otonari.supporters.schemas import SupporterResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def erase_user_data(transaction: Transaction, user: User) -> None:
    await transaction.execute(
        update(SupporterProfile)
        .where(SupporterProfile.id == user.id)
        .values(area="", languages=[], review_note="")
    )


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.SUPPORTER:
        return {}
    return {
        "supporterProfile": await export_records(
            transaction, select_visible_supporters(user), SupporterResponse
        )
    }
