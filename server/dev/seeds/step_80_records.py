import unicodedata
from datetime import date, timedelta

from dev.seeding import get_relative_date, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.deadlines.editing import create_deadline, update_deadline
from otonari.deadlines.models import Deadline
from otonari.deadlines.queries import IS_OPEN, select_visible_deadlines
from otonari.deadlines.schemas import DeadlineCreate, DeadlineUpdate
from otonari.residence.models import Sex
from otonari.residence.schemas import ResidenceRecordUpdate
from otonari.residence.service import insert_residence_records
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers

SUPPORT_LEAD_NAMES = ("Emi Sato", "Naoko Ochi")
NAMES_WITHOUT_RECORD = ("Lê Hoàng Nam", "Ngô Đức Anh")
FEMALE_NAME_PARTS = {"Thị", "Maria", "Siti", "芳", "Hà", "Putri", "Hnin", "Sunita", "Angelica", "Dewi"}
ROMANIZED_NAMES = {"王 芳": "WANG FANG", "李 強": "LI QIANG"}
EXPIRY_DAY_OFFSETS = {"Aung Kyaw Moe": 25, "Phạm Quốc Huy": 5}


def romanize_name(display_name: str) -> str:
    decomposed_name = unicodedata.normalize("NFD", display_name.upper().replace("Đ", "D"))
    return ROMANIZED_NAMES.get(display_name) or decomposed_name.encode("ascii", "ignore").decode()


def build_residence_body(display_name: str, index: int) -> ResidenceRecordUpdate:
    return ResidenceRecordUpdate(
        card_name=romanize_name(display_name),
        birth_date=date(1994, 2, 11) + timedelta(days=index * 197),
        sex=Sex.FEMALE if FEMALE_NAME_PARTS & set(display_name.split()) else Sex.MALE,
        card_number=f"ZZ{48_201_337 + index * 7919}EA",
        card_expiry_date=get_relative_date(EXPIRY_DAY_OFFSETS.get(display_name, 130 + index * 13)),
    )


async def close_past_deadlines(transaction: Transaction, staff: User) -> None:
    statement = select_visible_deadlines(staff).where(IS_OPEN, Deadline.due_on < get_relative_date(0))
    for deadline in await transaction.scalars(statement):
        body = DeadlineUpdate(closed_on=deadline.due_on - timedelta(days=6))
        await update_deadline(transaction, staff, deadline.id, body)


async def seed_records(transaction: Transaction) -> None:
    for lead_name in SUPPORT_LEAD_NAMES:
        staff = await get_user_by_name(transaction, lead_name)
        statement = select_visible_workers(staff).where(
            Worker.employment_status != EmploymentStatus.PRE_ENTRY
        )
        workers = await transaction.scalars(statement.order_by(Worker.case_number))
        bodies_by_worker = {
            worker: build_residence_body(worker.user.display_name, index)
            for index, worker in enumerate(workers)
            if worker.user.display_name not in NAMES_WITHOUT_RECORD
        }
        await insert_residence_records(transaction, staff, bodies_by_worker)
        plan_change = DeadlineCreate(
            trigger_date=get_relative_date(-40), note="Added online Japanese lessons."
        )
        await create_deadline(transaction, staff, plan_change)
        await close_past_deadlines(transaction, staff)
