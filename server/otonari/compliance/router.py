from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import AdminUser
from otonari.compliance import queries, service
from otonari.compliance.schemas import (
    ComplianceListQuery,
    ComplianceRowResponse,
    ComplianceTotalsQuery,
    ComplianceTotalsResponse,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.workers.models import Worker

router = APIRouter(prefix="/compliance", tags=["compliance"])


@router.get("")
async def list_compliance_rows(
    query: Annotated[ComplianceListQuery, Query()], user: AdminUser, transaction: RequestTransaction
) -> Page[ComplianceRowResponse]:
    """List the workers of all organisations by meeting due date, earliest first."""
    statement = queries.select_compliance_rows(query)
    page = await fetch_page(
        transaction, statement, query, ComplianceRowResponse, [Worker.due_sort_date, Worker.id]
    )
    await service.attach_support_leads(transaction, page.items)
    return page


@router.get("/totals")
async def get_compliance_totals(
    query: Annotated[ComplianceTotalsQuery, Query()], user: AdminUser, transaction: RequestTransaction
) -> ComplianceTotalsResponse:
    result = await transaction.execute(queries.select_compliance_totals(query.org_id))
    return ComplianceTotalsResponse.model_validate(result.one())


@router.get("/{worker_id}")
async def get_compliance_row(
    worker_id: UUID, user: AdminUser, transaction: RequestTransaction
) -> ComplianceRowResponse:
    worker = await get_record(transaction, queries.select_tracked_workers(), worker_id)
    row = ComplianceRowResponse.model_validate(worker)
    await service.attach_support_leads(transaction, [row])
    return row


@router.post("/{worker_id}/remind", status_code=204)
async def send_meeting_reminder(worker_id: UUID, user: AdminUser, transaction: RequestTransaction) -> None:
    await service.send_meeting_reminder(transaction, user, worker_id)
