from typing import NamedTuple

from dev.seeding import get_relative_time, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.events.schemas import EventCreate
from otonari.events.service import create_event


class EventSeed(NamedTuple):
    title: str
    kind: str
    day_offset: int
    hour: float
    place: str
    description: str = ""


EVENTS_BY_AUTHOR_NAME = {
    "Kazuko Tanaka": [
        EventSeed(
            "Rice cake making",
            "festival",
            7,
            10,
            "Dogo Park",
            "Pound and eat fresh mochi with the neighbours. It is free.",
        ),
        EventSeed(
            "Neighbourhood clean-up",
            "association",
            14,
            8,
            "Community centre",
            "Gloves and bags are provided.",
        ),
    ],
    "Emi Sato": [
        EventSeed(
            "Earthquake drill",
            "association",
            3,
            9.5,
            "Yuzuki Primary School",
            "Learn the way to your shelter.",
        ),
        EventSeed("Lantern festival", "festival", 20, 18, "Matsuyama Castle"),
        EventSeed("Cooking from home", "other", 34, 11, "Community centre", "Cook a dish from your country."),
    ],
    "Naoko Ochi": [EventSeed("Harbour market", "other", 6, 9, "Imabari Port")],
}


async def seed_records(transaction: Transaction) -> None:
    for author_name, seeds in EVENTS_BY_AUTHOR_NAME.items():
        author = await get_user_by_name(transaction, author_name)
        for seed in seeds:
            date = get_relative_time(seed.day_offset, seed.hour)
            body = EventCreate(
                title=seed.title, kind=seed.kind, date=date, place=seed.place, description=seed.description
            )
            await create_event(transaction, author, body)
