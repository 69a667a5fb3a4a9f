from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from babel import Locale
from pydantic import AfterValidator, AliasPath, Field, StringConstraints

from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    DisplayName,
    Email,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)
from otonari.workers.models import EmploymentStatus, SupportEndReason

# Two-letter CLDR regions that ISO 3166-1 does not assign to a country.
NON_COUNTRY_CODES = {"AC", "CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "TA", "UN", "XA", "XB", "ZZ"}
COUNTRY_CODES = set(filter(str.isalpha, map(str, Locale("en").territories))) - NON_COUNTRY_CODES


def check_country_code(code: str) -> str:
    if code not in COUNTRY_CODES:
        raise ValueError(f"nationality must be an ISO 3166-1 alpha-2 code, got {code!r}")
    return code


CountryCode = Annotated[
    str, StringConstraints(to_upper=True, min_length=1), AfterValidator(check_country_code)
]
# The job_change and departed statuses are set by their own workflows.
EditableStatus = Literal[EmploymentStatus.PRE_ENTRY, EmploymentStatus.EMPLOYED]


class WorkerFilter(StrEnum):
    ALL = "all"
    OVERDUE = "overdue"
    DUE_SOON = "due_soon"
    PRE_ENTRY = "pre_entry"
    TO_REPORT = "to_report"
    DEPARTED = "departed"


class WorkerListQuery(PageQuery):
    filter: WorkerFilter = WorkerFilter.ALL
    search: ShortText = ""
    assigned_staff_id: UUID | None = None
    employer_name: ShortText = ""
    due_from: Date | None = None
    due_to: Date | None = None


class WorkerCreate(CreateSchema):
    display_name: Name
    nationality: CountryCode
    language: Language
    email: Email | None = None
    phone: Phone | None = None
    employer_name: Name | None = None
    supervisor_name: ShortText = ""
    arrival_date: Date | None = None
    residence_app_date: Date | None = None
    imported_last_meeting_date: Date | None = None
    employment_status: EditableStatus | None = None


class WorkerUpdate(UpdateSchema):
    display_name: Name = UNSET
    nationality: CountryCode = UNSET
    language: Language = UNSET
    email: Email | None = None
    phone: Phone | None = None
    employer_name: Name = UNSET
    supervisor_name: ShortText = UNSET
    arrival_date: Date | None = None
    residence_app_date: Date | None = None
    imported_last_meeting_date: Date | None = None
    employment_status: EditableStatus = UNSET
    assigned_staff_id: UUID = UNSET


class WorkerAssignment(RequestSchema):
    worker_ids: list[UUID] = Field(min_length=1, max_length=500)
    assigned_staff_id: UUID


class ArrivalConfirmation(RequestSchema):
    arrival_date: Date


class SupportEnd(RequestSchema):
    support_ended_on: Date
    support_end_reason: SupportEndReason


class WorkerResponse(ResponseSchema):
    id: UUID
    user_id: UUID = Field(validation_alias="id")
    org_id: UUID
    case_number: str
    display_name: DisplayName = Field(validation_alias=AliasPath("user", "display_name"))
    language: str = Field(validation_alias=AliasPath("user", "language"))
    email: str | None = Field(validation_alias=AliasPath("user", "email"))
    unconfirmed_email: str | None = Field(
        validation_alias=AliasPath("user", "unconfirmed_email"), exclude_if=lambda email: email is None
    )
    phone: str | None = Field(validation_alias=AliasPath("user", "phone"))
    is_active: bool = Field(validation_alias=AliasPath("user", "is_active"))
    first_signed_in_at: datetime | None = Field(validation_alias=AliasPath("user", "first_signed_in_at"))
    nationality: str
    employer_name: str
    supervisor_name: str
    assigned_staff_id: UUID | None
    assigned_staff_name: DisplayName | None
    employment_status: EmploymentStatus
    arrival_date: date | None
    residence_app_date: date | None
    imported_last_meeting_date: date | None
    support_ended_on: date | None
    support_end_reason: SupportEndReason | None
    last_meeting_at: datetime | None
    next_meeting_at: datetime | None
    meeting_due_date: date | None
    is_overdue: bool
    pending_report_count: int


class WorkerCountsResponse(ResponseSchema):
    all: int
    overdue: int
    due_soon: int
    pre_entry: int
    to_report: int
    departed: int


class EmployerListResponse(ResponseSchema):
    employer_names: list[str]
