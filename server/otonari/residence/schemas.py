from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from otonari.core.schemas import Date, Name, ResponseSchema, UpdateSchema, normalize_width
from otonari.residence.models import Sex


def normalize_card_number(value: object) -> object:
    text = normalize_width(value)
    return "".join(text.split()).upper() if isinstance(text, str) else text


# Two letters, eight digits and two letters. A 12-digit My Number, which must not be stored, never matches.
CardNumber = Annotated[
    str,
    StringConstraints(pattern=r"^[A-Za-z]{2}[0-9]{8}[A-Za-z]{2}$"),
    BeforeValidator(normalize_card_number),
]


class ResidenceRecordUpdate(UpdateSchema):
    card_name: Name | None = None
    birth_date: Date | None = None
    sex: Sex | None = None
    card_number: CardNumber | None = None
    card_expiry_date: Date | None = None


class ResidenceRecordResponse(ResponseSchema):
    worker_id: UUID
    card_name: str | None
    birth_date: date | None
    sex: Sex | None
    masked_card_number: str | None
    card_expiry_date: date | None
