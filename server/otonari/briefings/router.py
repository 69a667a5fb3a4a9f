from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.briefings import service
from otonari.briefings.models import Briefing
from otonari.briefings.queries import select_visible_briefings
from otonari.briefings.schemas import (
    BriefingCreate,
    BriefingListQuery,
    BriefingResponse,
    BriefingUpdate,
    SignatureCreate,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/briefings", tags=["briefings"])


@router.get("")
async def list_briefings(
    query: Annotated[BriefingListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[BriefingResponse]:
    statement = select_visible_briefings(user).where(Briefing.worker_id == query.worker_id)
    sort_columns = [Briefing.created_at, Briefing.id]
    return await fetch_page(transaction, statement, query, BriefingResponse, sort_columns)


@router.get("/{briefing_id}")
async def get_briefing(
    briefing_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> BriefingResponse:
    briefing = await get_record(transaction, select_visible_briefings(user), briefing_id)
    return BriefingResponse.model_validate(briefing)


@router.post("", status_code=201)
async def create_briefing(
    body: BriefingCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> BriefingResponse:
    briefing_id = await idempotency.run_once(
        body.id, lambda: service.create_briefing(transaction, user, body)
    )
    return await get_briefing(briefing_id, user, transaction)


@router.patch("/{briefing_id}")
async def update_briefing(
    briefing_id: UUID,
    body: BriefingUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> BriefingResponse:
    await idempotency.run_once(
        briefing_id, lambda: service.update_briefing(transaction, user, briefing_id, body)
    )
    return await get_briefing(briefing_id, user, transaction)


@router.post("/{briefing_id}/signature")
async def sign_briefing(
    briefing_id: UUID,
    body: SignatureCreate,
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> BriefingResponse:
    await idempotency.run_once(
        briefing_id, lambda: service.sign_briefing(transaction, user, briefing_id, body)
    )
    return await get_briefing(briefing_id, user, transaction)
