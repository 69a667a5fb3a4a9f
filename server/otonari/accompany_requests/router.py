from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.accompany_requests import queries, service
from otonari.accompany_requests.models import AccompanyRequest
from otonari.accompany_requests.schemas import (
    AccompanyRequestCreate,
    AccompanyRequestListQuery,
    AccompanyRequestResponse,
    AccompanyRequestUpdate,
)
from otonari.auth.dependencies import NonAdminUser, WorkerUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/accompany-requests", tags=["accompany-requests"])


@router.get("")
async def list_requests(
    query: Annotated[AccompanyRequestListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[AccompanyRequestResponse]:
    statement = queries.select_matching_requests(user, query)
    sort_columns = (AccompanyRequest.date, AccompanyRequest.id)
    return await fetch_page(
        transaction,
        statement,
        query,
        AccompanyRequestResponse,
        sort_columns,
        descending=not query.is_escalated,
    )


@router.get("/{request_id}")
async def get_request(
    request_id: UUID, user: NonAdminUser, transaction: RequestTransaction
) -> AccompanyRequestResponse:
    request = await get_record(transaction, queries.select_visible_requests(user), request_id)
    return AccompanyRequestResponse.model_validate(request)


@router.post("", status_code=201)
async def create_request(
    body: AccompanyRequestCreate, user: WorkerUser, transaction: RequestTransaction, idempotency: Idempotency
) -> AccompanyRequestResponse:
    """Send a request to the worker's active buddy."""
    request_id = await idempotency.run_once(body.id, lambda: service.create_request(transaction, user, body))
    return await get_request(request_id, user, transaction)


@router.patch("/{request_id}")
async def update_request(
    request_id: UUID,
    body: AccompanyRequestUpdate,
    user: NonAdminUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> AccompanyRequestResponse:
    """The supporter accepts or declines. Either side or staff cancels."""
    await idempotency.run_once(
        request_id, lambda: service.update_request_status(transaction, user, request_id, body.status)
    )
    return await get_request(request_id, user, transaction)
