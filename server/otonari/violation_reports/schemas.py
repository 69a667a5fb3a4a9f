from datetime import date
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import UNSET, CreateSchema, Date, LongText, Name, ResponseSchema, UpdateSchema
from otonari.violation_reports.models import ReportStatus


class ViolationReportListQuery(PageQuery):
    worker_id: UUID | None = None


class ViolationReportCreate(CreateSchema):
    meeting_id: UUID
    authority: Name
    filed_at: Date | None = None
    summary: LongText = ""
    status: ReportStatus = ReportStatus.DRAFT
    no_report_reason: LongText = ""


class ViolationReportUpdate(UpdateSchema):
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
