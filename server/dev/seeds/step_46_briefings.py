from sqlalchemy import select

from dev.seeding import DevLogin, get_relative_date, get_user_by_name
from otonari.briefings.models import TOPICS_BY_KIND, Briefing, BriefingKind
from otonari.briefings.schemas import BriefingCreate, SignatureCreate, Sitting
from otonari.briefings.service import create_briefing, sign_briefing
from otonari.core.runtime import Transaction
from otonari.tasks.models import DutyCategory, SupportTask
from otonari.users.models import User

TOPICS = TOPICS_BY_KIND[BriefingKind.ORIENTATION]
SIGNATURE_PATH = (
    "M150 85L120 72L92 82L86 108L108 135L138 160L142 190L116 210L80 200"
    "M172 150L168 190L182 200L202 182L208 150L206 196L228 192L252 80L244 200L252 170L284 146L258 176L286 200"
    "L318 158L338 150L312 166L310 196L336 184L342 154L342 196L366 190L378 152L376 198L386 164L408 152"
    "M452 156L428 162L420 192L444 194L466 86L454 196L480 192L494 154L492 196L530 184M500 124L502 126"
    "M110 240L320 226L520 222"
)

DEV_LOGINS = [DevLogin("worker@example.com", "Worker: open Life orientation and sign its record")]


async def seed_orientation(
    transaction: Transaction, staff: User, worker_name: str, day_offsets: list[int], topic_count: int
) -> Briefing:
    worker = await get_user_by_name(transaction, worker_name)
    task_id = await transaction.scalar(
        select(SupportTask.id).where(
            SupportTask.worker_id == worker.id, SupportTask.category == DutyCategory.ORIENTATION
        )
    )
    body = BriefingCreate(
        task_id=task_id,
        topics=TOPICS[:topic_count],
        sittings=[
            Sitting(date=get_relative_date(offset), start="09:00", end="13:00") for offset in day_offsets
        ],
        language=worker.language,
        explainer_id=staff.id,
    )
    return await create_briefing(transaction, staff, body)


async def seed_records(transaction: Transaction) -> None:
    staff = await get_user_by_name(transaction, "Emi Sato")
    await seed_orientation(transaction, staff, "Nguyễn Thị Lan", [-3], topic_count=3)
    briefing = await seed_orientation(transaction, staff, "Sukardi", [-275, -274], topic_count=len(TOPICS))
    signature = SignatureCreate(
        signature_method="on_screen",
        signature_path=SIGNATURE_PATH,
        signed_on=get_relative_date(-274),
        topics=briefing.topics,
        sittings=briefing.sittings,
    )
    await sign_briefing(transaction, staff, briefing.id, signature)
