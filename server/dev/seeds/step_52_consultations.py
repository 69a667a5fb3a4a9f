from typing import NamedTuple

from dev.seeding import get_relative_time, get_user_by_name
from otonari.consultations.models import Consultation, ConsultationReply, ConsultationStatus
from otonari.core.runtime import Transaction


class ConsultationSeed(NamedTuple):
    worker_name: str
    topic: str
    statement_key: str
    day_offset: int
    message: str = ""
    reply: str = ""
    result: str = ""
    referred_to: str = ""


CONSULTATIONS = [
    ConsultationSeed("Siti Rahayu", "pay", "overtime", -2, "Lembur 12 jam bulan lalu belum dibayar."),
    ConsultationSeed("Maria Santos", "other", "buddy", -1),
    ConsultationSeed(
        "Nguyễn Thị Lan",
        "housing",
        "broken",
        -2,
        "The heater in my room does not turn on.",
        reply="I have called the repair shop. You can borrow a heater from the office until they come.",
    ),
    ConsultationSeed(
        "Nguyễn Thị Lan",
        "documents",
        "letter",
        -4,
        result="We read the letter together. It was the water meter notice.",
    ),
    ConsultationSeed(
        "Sukardi",
        "health",
        "doctor",
        -40,
        result="Booked a visit with an Indonesian interpreter.",
        referred_to="Dogo Clinic",
    ),
]


async def seed_records(transaction: Transaction) -> None:
    staff = await get_user_by_name(transaction, "Emi Sato")
    for seed in CONSULTATIONS:
        worker = await get_user_by_name(transaction, seed.worker_name)
        received_at, handled_at = (
            get_relative_time(seed.day_offset, 8.25),
            get_relative_time(seed.day_offset, 10.5),
        )
        consultation = Consultation(
            worker_id=worker.id,
            org_id=worker.org_id,
            topic=seed.topic,
            statement_keys=[seed.statement_key],
            message=seed.message,
            created_at=received_at,
            received_at=received_at,
            result=seed.result,
            referred_to=seed.referred_to,
            handled_by_id=staff.id if seed.reply or seed.result else None,
        )
        transaction.add(consultation)
        await transaction.flush()
        if seed.reply:
            consultation.status = ConsultationStatus.ANSWERED
            transaction.add(
                ConsultationReply(
                    consultation_id=consultation.id,
                    author_id=staff.id,
                    message=seed.reply,
                    created_at=handled_at,
                )
            )
        if seed.result:
            consultation.status = ConsultationStatus.RESOLVED
            consultation.resolved_at = handled_at
