from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AliasPath, Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import DisplayName, ResponseSchema, Schema
from otonari.organisations.schemas import SupportLeadResponse


class ComplianceFilter(StrEnum):
    OVERDUE = "overdue"
    DUE_SOON = "due_soon"
    ON_TRACK = "on_track"


class ComplianceTotalsQuery(Schema):
    org_id: UUID | None = None


class ComplianceListQuery(PageQuery, ComplianceTotalsQuery):
    filter: ComplianceFilter = ComplianceFilter.OVERDUE


class ComplianceRowResponse(ResponseSchema):
    """All that an admin may see of a worker: name, organisation and meeting dates."""

    id: UUID
    display_name: DisplayName = Field(validation_alias=AliasPath("user", "display_name"))
    org_id: UUID
    org_name: str = Field(validation_alias=AliasPath("user", "org_name"))
    last_meeting_date: date | None
    meeting_interval_start_date: date
    meeting_due_date: date
    is_overdue: bool
    reminded_at: datetime | None
    support_lead: SupportLeadResponse | None = None


class ComplianceTotalsResponse(ResponseSchema):
    overdue: int
    due_soon: int
    on_track: int
    pending_reports: int
    filed_reports: int
    organisations_without_lead: int
