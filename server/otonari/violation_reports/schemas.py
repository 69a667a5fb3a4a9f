from datetime import date
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    Date,
    LongText,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)
from otonari.violation_reports.models import BreachActionStatus, ReportStatus


class ViolationReportListQuery(PageQuery):
    worker_id: UUID | None = None


class BreachFields(RequestSchema):
    is_breach: bool = False
    breach_date: Date | None = None
    referral_status: BreachActionStatus | None = None
    referral_agency: ShortText = ""
    referral_reason: LongText = ""
    employer_notice_status: BreachActionStatus | None = None
    employer_notice_recipient: ShortText = ""
    employer_notice_date: Date | None = None
    employer_notice_reason: LongText = ""
    isa_direction_status: BreachActionStatus | None = None
    isa_direction_reason: LongText = ""


class ViolationReportCreate(CreateSchema, BreachFields):
    meeting_id: UUID
    authority: Name
    filed_at: Date | None = None
    summary: LongText = ""
    status: ReportStatus = ReportStatus.DRAFT
    no_report_reason: LongText = ""


class ViolationReportUpdate(UpdateSchema, BreachFields):
    authority: Name = UNSET
    filed_at: Date | None = None
    summary: LongText = UNSET
    status: ReportStatus = UNSET
    no_report_reason: LongText = UNSET


class WorkerViolationReportResponse(ResponseSchema):
    """The fields that the worker may read."""

    id: UUID
    worker_id: UUID
    meeting_id: UUID
    authority: str
    filed_at: date | None
    status: ReportStatus


class ViolationReportResponse(WorkerViolationReportResponse):
    summary: str
    no_report_reason: str
    is_breach: bool
    breach_date: date | None
    referral_status: BreachActionStatus | None
    referral_agency: str
    referral_reason: str
    employer_notice_status: BreachActionStatus | None
    employer_notice_recipient: str
    employer_notice_date: date | None
    employer_notice_reason: str
    isa_direction_status: BreachActionStatus | None
    isa_direction_reason: str
