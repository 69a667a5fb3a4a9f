from datetime import date
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from otonari.cases.models import CaseRecord


class Sex(StrEnum):
    MALE = "male"
    FEMALE = "female"


class ResidenceRecord(CaseRecord):
    """The fields of the residence card, for statutory documents. A worker has no card before entry."""

    __tablename__ = "residence_records"
    __table_args__ = (UniqueConstraint("worker_id"),)

    card_name: Mapped[str | None]
    birth_date: Mapped[date | None]
    sex: Mapped[Sex | None]
    encrypted_card_number: Mapped[str | None]
    card_expiry_date: Mapped[date | None]
