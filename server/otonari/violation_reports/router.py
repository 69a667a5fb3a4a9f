from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.users.models import Role, User
from otonari.violation_reports import service
from otonari.violation_reports.models import ViolationReport
from otonari.violation_reports.queries import select_visible_reports
from otonari.violation_reports.schemas import (
    ViolationReportCreate,
    ViolationReportListQuery,
    ViolationReportResponse,
    ViolationReportUpdate,
    WorkerViolationReportResponse,
)

router = APIRouter(prefix="/violation-reports", tags=["violation-reports"])


def get_response_schema(user: User) -> type[WorkerViolationReportResponse]:
    return ViolationReportResponse if user.role == Role.STAFF else WorkerViolationReportResponse


@router.get("")
async def list_violation_reports(
    query: Annotated[ViolationReportListQuery, Query()],
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
) -> Page[ViolationReportResponse] | Page[WorkerViolationReportResponse]:
    statement = select_visible_reports(user)
    if query.worker_id:
        statement = statement.where(ViolationReport.worker_id == query.worker_id)
    sort_columns = [ViolationReport.created_at, ViolationReport.id]
    return await fetch_page(
        transaction, statement, query, get_response_schema(user), sort_columns, descending=True
    )


@router.get("/{report_id}")
async def get_violation_report(
    report_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> ViolationReportResponse | WorkerViolationReportResponse:
    report = await get_record(transaction, select_visible_reports(user), report_id)
    return get_response_schema(user).model_validate(report)


@router.post("", status_code=201)
async def create_violation_report(
    body: ViolationReportCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> ViolationReportResponse:
    report_id = await idempotency.run_once(body.id, lambda: service.create_report(transaction, user, body))
    return ViolationReportResponse.model_validate(await get_violation_report(report_id, user, transaction))


@router.patch("/{report_id}")
async def update_violation_report(
    report_id: UUID,
    body: ViolationReportUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> ViolationReportResponse:
    await idempotency.run_once(report_id, lambda: service.update_report(transaction, user, report_id, body))
    return ViolationReportResponse.model_validate(await get_violation_report(report_id, user, transaction))
