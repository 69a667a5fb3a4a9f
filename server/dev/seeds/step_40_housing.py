from dev.seeding import get_user_by_name
from otonari.core.runtime import Transaction
from otonari.housing.schemas import HousingUpdate
from otonari.housing.service import update_housing

DORMITORY = {
    "type": "company",
    "occupant_count": 3,
    "living_area_m2": 32.4,
    "bedroom_area_m2": 21.9,
    "monthly_rent_yen": 66_000,
    "monthly_charge_yen": 20_000,
    "bank_done": True,
    "phone_done": True,
    "utilities_done": True,
}

CHANGES_BY_WORKER_NAME: dict[str, dict[str, object]] = {
    "Nguyễn Thị Lan": {"bank_done": False},
    "Sukardi": {},
    "Trần Văn Minh": {},
    "Siti Rahayu": {},
    "Agus Setiawan": {"occupant_count": 5, "bedroom_area_m2": 24.3},
}


async def seed_records(transaction: Transaction) -> None:
    staff = await get_user_by_name(transaction, "Emi Sato")
    for room_number, (worker_name, changes) in enumerate(CHANGES_BY_WORKER_NAME.items(), start=201):
        worker = await get_user_by_name(transaction, worker_name)
        address = f"愛媛県松山市さくら町2-8 さくらハイツ{room_number}"
        body = HousingUpdate.model_validate(DORMITORY | changes | {"address": address})
        await update_housing(transaction, staff, worker.id, body)
