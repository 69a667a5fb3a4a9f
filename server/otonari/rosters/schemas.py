from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from otonari.core.schemas import RequestSchema, ResponseSchema
from otonari.rosters.dates import DateOrder
from otonari.rosters.headers import ColumnFields, RosterField
from otonari.rosters.tables import MAX_COLUMN_COUNT, MAX_ROW_COUNT


def check_unique_fields(column_fields: ColumnFields) -> ColumnFields:
    fields = [field for field in column_fields.values() if field != RosterField.DISPLAY_NAME]
    if len(fields) != len(set(fields)):
        raise ValueError("column_fields may repeat no field except display_name")
    return column_fields


ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class RosterOptions(RequestSchema):
    """The user's choices. The sheet, columns and date order are detected when they are null."""

    sheet_index: int | None = Field(default=None, ge=0)
    column_fields: Annotated[dict[ColumnIndex, RosterField], AfterValidator(check_unique_fields)] | None = (
        None
    )
    date_order: DateOrder | None = None
    # The "unsure" rows that are to be added.
    confirmed_row_numbers: set[int] = Field(default_factory=set, max_length=MAX_ROW_COUNT)
    complete_arrival_duties: bool = False


class RosterRowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    UNSURE = "unsure"
    INVALID = "invalid"


class RosterRowError(ResponseSchema):
    code: str
    field: RosterField
    message: str


class RosterWorkerResponse(ResponseSchema):
    display_name: str
    nationality: str
    language: str
    email: str | None
    phone: str | None
    employer_name: str | None
    supervisor_name: str
    arrival_date: date | None
    residence_app_date: date | None
    imported_last_meeting_date: date | None


class RosterResidenceResponse(ResponseSchema):
    birth_date: date | None
    card_expiry_date: date | None


class RosterRowResponse(ResponseSchema):
    row_number: int
    display_name: str
    status: RosterRowStatus
    worker: RosterWorkerResponse | None = Field(description="Null if the row has errors.")
    residence: RosterResidenceResponse | None
    meeting_due_date: date | None
    match_note: str | None
    errors: list[RosterRowError]


class RosterColumn(ResponseSchema):
    index: int
    letter: str
    heading: str
    field: RosterField | None
    sample: str = Field(description="The first value. Empty for an ignored column that has a heading.")


class RosterPreviewResponse(ResponseSchema):
    sheet_names: list[str]
    sheet_index: int
    columns: list[RosterColumn]
    missing_fields: list[RosterField]
    rows: list[RosterRowResponse]


class RosterImportResponse(ResponseSchema):
    created_count: int
    skipped_count: int
