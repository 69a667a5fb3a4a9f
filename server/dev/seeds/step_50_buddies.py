from typing import NamedTuple

from dev.seeding import DevLogin, get_relative_date, get_relative_time, get_user_by_name
from otonari.accompany_requests.models import AccompanyRequest, AccompanyStatus
from otonari.buddies.models import BuddyPair, PairStatus
from otonari.core.runtime import Transaction
from otonari.visit_logs.models import VisitLog


class RequestSeed(NamedTuple):
    purpose_key: str
    day_offset: int
    hour: float
    meeting_point: str
    status: AccompanyStatus = AccompanyStatus.PENDING
    visit_note: str = ""
    is_escalated: bool = False


class PairSeed(NamedTuple):
    worker_name: str
    supporter_name: str
    # None leaves the pair waiting for the supporter.
    start_day_offset: int | None
    requests: tuple[RequestSeed, ...] = ()


PAIRS = [
    PairSeed(
        "Nguyễn Thị Lan",
        "Kazuko Tanaka",
        -4,
        (
            RequestSeed(
                "shopping",
                -2,
                15,
                "Dormitory",
                AccompanyStatus.DONE,
                "We bought a rice cooker and a warm blanket.",
            ),
            RequestSeed("city_hall", 1, 10, "City hall", AccompanyStatus.ACCEPTED),
            RequestSeed("dentist", 9, 14, "Okaido tram stop"),
        ),
    ),
    PairSeed(
        "Sukardi",
        "Kazuko Tanaka",
        -240,
        (
            RequestSeed(
                "conversation",
                -12,
                14,
                "Library",
                AccompanyStatus.DONE,
                "We practised polite phrases for work.",
            ),
        ),
    ),
    PairSeed(
        "Siti Rahayu", "Michiko Ono", -150, (RequestSeed("hospital", 2, 9, "Dormitory", is_escalated=True),)
    ),
    PairSeed("Trần Văn Minh", "高橋 茂", -280, (RequestSeed("bank", 5, 13, "松山市駅"),)),
    PairSeed("Aung Kyaw Moe", "高橋 茂", None),
    PairSeed("Dewi Lestari", "Michiko Ono", -90),
]

DEV_LOGINS = [
    DevLogin("staff@example.com", "Open Community, Buddies, Sukardi, and ask a second supporter", 6),
    DevLogin("supporter@example.com", "Accept the request to go to the dentist", 8),
]


async def seed_request(transaction: Transaction, member_ids: dict[str, object], seed: RequestSeed) -> None:
    request = AccompanyRequest(
        **member_ids,
        purpose_key=seed.purpose_key,
        date=get_relative_time(seed.day_offset, seed.hour),
        meeting_point=seed.meeting_point,
        status=seed.status,
    )
    if seed.is_escalated:
        request.created_at, request.escalated_at = get_relative_time(-2, 19), get_relative_time(-1, 19)
    transaction.add(request)
    await transaction.flush()
    if seed.visit_note:
        visit_date = get_relative_date(seed.day_offset)
        transaction.add(VisitLog(**member_ids, request_id=request.id, date=visit_date, note=seed.visit_note))


async def seed_records(transaction: Transaction) -> None:
    for seed in PAIRS:
        worker = await get_user_by_name(transaction, seed.worker_name)
        supporter = await get_user_by_name(transaction, seed.supporter_name)
        member_ids: dict[str, object] = {
            "worker_id": worker.id,
            "org_id": worker.org_id,
            "supporter_id": supporter.id,
        }
        pair = BuddyPair(**member_ids)
        if seed.start_day_offset is not None:
            pair.status = PairStatus.ACTIVE
            pair.created_at = pair.started_at = get_relative_time(seed.start_day_offset, 11)
        transaction.add(pair)
        for request_seed in seed.requests:
            await seed_request(transaction, member_ids, request_seed)
