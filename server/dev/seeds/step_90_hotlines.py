from otonari.core.runtime import Transaction
from otonari.hotlines.models import Hotline, HotlineTopic

HOTLINES = [
    ("Foreign Residents Support Center (FRESC)", HotlineTopic.DAILY_LIFE, "0570-011000", ""),
    ("Immigration Information Center", HotlineTopic.RESIDENCE, "0570-013904", ""),
    ("Labour conditions hotline", HotlineTopic.WORK, "0120-811-610", "In Japanese"),
    ("Yorisoi Hotline", HotlineTopic.WELLBEING, "0120-279-338", "Press 2 for foreign languages"),
]


async def seed_records(transaction: Transaction) -> None:
    transaction.add_all(
        Hotline(name=name, topic=topic, phone=phone, note=note) for name, topic, phone, note in HOTLINES
    )
