from otonari.core.runtime import Transaction
from otonari.housing.models import HousingRecord
from otonari.housing.service import build_housing_response
from otonari.users.hooks import UserDataExport
from otonari.users.models import User


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    housing = await transaction.get(HousingRecord, user.id)
    return {"housing": [build_housing_response(housing)]} if housing else {}
