from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped

from otonari.core.orm import Record


class HotlineTopic(StrEnum):
    DAILY_LIFE = "daily_life"
    RESIDENCE = "residence"
    WORK = "work"
    WELLBEING = "wellbeing"


class Hotline(Record):
    """An outside consultation line. Such numbers change, so an admin maintains them."""

    __tablename__ = "hotlines"

    name: Mapped[str]
    topic: Mapped[HotlineTopic]
    phone: Mapped[str]
    note: Mapped[str]
    # Null until an admin has confirmed that the number works.
    checked_on: Mapped[date | None]
