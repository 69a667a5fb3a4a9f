from otonari.core.runtime import Transaction
from otonari.residence.queries import select_residence_record
from otonari.residence.service import build_residence_response
from otonari.users.hooks import UserDataExport
from otonari.users.models import User


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    record = await transaction.scalar(select_residence_record(user.id))
    return {"residence": [build_residence_response(transaction.runtime.settings, record)]} if record else {}
