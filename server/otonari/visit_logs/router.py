from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import NonAdminUser, SupporterUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.visit_logs import service
from otonari.visit_logs.models import VisitLog
from otonari.visit_logs.queries import select_visible_visit_logs
from otonari.visit_logs.schemas import VisitLogCreate, VisitLogListQuery, VisitLogResponse, VisitLogUpdate

router = APIRouter(prefix="/visit-logs", tags=["visit-logs"])


@router.get("")
async def list_visit_logs(
    query: Annotated[VisitLogListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[VisitLogResponse]:
    statement = select_visible_visit_logs(user)
    if query.worker_id:
        statement = statement.where(VisitLog.worker_id == query.worker_id)
    return await fetch_page(
        transaction, statement, query, VisitLogResponse, [VisitLog.date, VisitLog.id], descending=True
    )


@router.get("/{visit_log_id}")
async def get_visit_log(
    visit_log_id: UUID, user: NonAdminUser, transaction: RequestTransaction
) -> VisitLogResponse:
    visit_log = await get_record(transaction, select_visible_visit_logs(user), visit_log_id)
    return VisitLogResponse.model_validate(visit_log)


@router.post("", status_code=201)
async def create_visit_log(
    body: VisitLogCreate, user: SupporterUser, transaction: RequestTransaction, idempotency: Idempotency
) -> VisitLogResponse:
    """Record a visit. With `requestId`, that accepted request becomes done."""
    visit_log_id = await idempotency.run_once(
        body.id, lambda: service.create_visit_log(transaction, user, body)
    )
    return await get_visit_log(visit_log_id, user, transaction)


@router.patch("/{visit_log_id}")
async def update_visit_log(
    visit_log_id: UUID,
    body: VisitLogUpdate,
    user: SupporterUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> VisitLogResponse:
    await idempotency.run_once(
        visit_log_id, lambda: service.update_visit_log(transaction, user, visit_log_id, body)
    )
    return await get_visit_log(visit_log_id, user, transaction)
