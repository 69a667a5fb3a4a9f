from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, StringConstraints

from otonari.briefings.models import BriefingKind, SignatureMethod
from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    DisplayName,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
# Polylines with integer coordinates, such as "M10 20L30 40L50 20".
SignaturePath = Annotated[
    str,
    StringConstraints(max_length=100_000, pattern=r"^(M[0-9]{1,3} [0-9]{1,3}(L[0-9]{1,3} [0-9]{1,3})+)+$"),
]


class Sitting(RequestSchema):
    """One session, in Japan time."""

    date: Annotated[Date, PlainSerializer(str)]
    start: ClockTime
    end: ClockTime


def sort_sittings(sittings: list[Sitting]) -> list[Sitting]:
    return sorted(sittings, key=lambda sitting: (sitting.date, sitting.start))


Sittings = Annotated[list[Sitting], Field(min_length=1, max_length=20), AfterValidator(sort_sittings)]
Topics = Annotated[list[Name], Field(min_length=1, max_length=20)]


class BriefingListQuery(PageQuery):
    worker_id: UUID


class BriefingCreate(CreateSchema):
    task_id: UUID
    topics: Topics
    sittings: Sittings
    language: Language
    interpreter_name: ShortText = ""
    explainer_id: UUID


class BriefingUpdate(UpdateSchema):
    topics: Topics = UNSET
    sittings: Sittings = UNSET
    language: Language = UNSET
    interpreter_name: ShortText = UNSET
    explainer_id: UUID = UNSET


class SignatureCreate(RequestSchema):
    signature_method: SignatureMethod
    signature_path: SignaturePath | None = None
    signed_on: Date
    no_deposit_declared: bool = False
    topics: Topics = Field(description="The topics that the signer saw. They must equal the record's.")
    sittings: Sittings = Field(description="The sittings that the signer saw. They must equal the record's.")


class BriefingResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    task_id: UUID
    kind: BriefingKind
    topics: list[str]
    sittings: list[Sitting]
    language: str
    interpreter_name: str
    explainer_id: UUID
    explainer_name: DisplayName
    signature_method: SignatureMethod | None
    signature_path: str | None
    signed_on: date | None
    access_reset_at: datetime | None
    no_deposit_declared: bool
