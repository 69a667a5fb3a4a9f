from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from otonari.auth.dependencies import AdminUser, CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, PageQuery, fetch_page
from otonari.hotlines import service
from otonari.hotlines.models import Hotline
from otonari.hotlines.schemas import HotlineCreate, HotlineResponse, HotlineUpdate
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/hotlines", tags=["hotlines"])


@router.get("")
async def list_hotlines(
    query: Annotated[PageQuery, Query()], user: CurrentUser, transaction: RequestTransaction
) -> Page[HotlineResponse]:
    return await fetch_page(
        transaction, select(Hotline), query, HotlineResponse, [Hotline.created_at, Hotline.id]
    )


@router.get("/{hotline_id}")
async def get_hotline(hotline_id: UUID, user: AdminUser, transaction: RequestTransaction) -> HotlineResponse:
    return HotlineResponse.model_validate(await get_record(transaction, select(Hotline), hotline_id))


@router.post("", status_code=201)
async def create_hotline(
    body: HotlineCreate, user: AdminUser, transaction: RequestTransaction, idempotency: Idempotency
) -> HotlineResponse:
    hotline_id = await idempotency.run_once(body.id, lambda: service.create_hotline(transaction, user, body))
    return await get_hotline(hotline_id, user, transaction)


@router.patch("/{hotline_id}")
async def update_hotline(
    hotline_id: UUID,
    body: HotlineUpdate,
    user: AdminUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> HotlineResponse:
    await idempotency.run_once(
        hotline_id, lambda: service.update_hotline(transaction, user, hotline_id, body)
    )
    return await get_hotline(hotline_id, user, transaction)


@router.delete("/{hotline_id}", status_code=204)
async def delete_hotline(
    hotline_id: UUID, user: AdminUser, transaction: RequestTransaction, idempotency: Idempotency
) -> None:
    await idempotency.run_once(hotline_id, lambda: service.delete_hotline(transaction, user, hotline_id))
