from dev.seeding import get_relative_time, get_user_by_name
from otonari.buddies.models import BuddyPair, PairStatus
from otonari.consultations.schemas import ConsultationCreate
from otonari.consultations.service import create_consultation
from otonari.core.runtime import Transaction


async def seed_records(transaction: Transaction) -> None:
    worker = await get_user_by_name(transaction, "李 強")
    supporter = await get_user_by_name(transaction, "Hiroshi Kondo")
    started_at = get_relative_time(-60, 11)
    transaction.add(
        BuddyPair(
            worker_id=worker.id,
            org_id=worker.org_id,
            supporter_id=supporter.id,
            status=PairStatus.ACTIVE,
            created_at=started_at,
            started_at=started_at,
        )
    )
    body = ConsultationCreate(
        worker_id=worker.id,
        topic="buddy",
        statement_keys=["pressure"],
        message="他每周都劝我加入他的俱乐部。",
    )
    await create_consultation(transaction, worker, body)
