from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, WorkerUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.self_checks import service
from otonari.self_checks.models import SelfCheck
from otonari.self_checks.queries import select_visible_self_checks
from otonari.self_checks.schemas import (
    SelfCheckCreate,
    SelfCheckListQuery,
    SelfCheckResponse,
    SelfCheckUpdate,
)

router = APIRouter(prefix="/self-checks", tags=["self-checks"])


@router.get("")
async def list_self_checks(
    query: Annotated[SelfCheckListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[SelfCheckResponse]:
    statement = select_visible_self_checks(user).where(SelfCheck.worker_id == query.worker_id)
    sort_columns = [SelfCheck.created_at, SelfCheck.id]
    return await fetch_page(transaction, statement, query, SelfCheckResponse, sort_columns, descending=True)


@router.get("/{self_check_id}")
async def get_self_check(
    self_check_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> SelfCheckResponse:
    self_check = await get_record(transaction, select_visible_self_checks(user), self_check_id)
    return SelfCheckResponse.model_validate(self_check)


@router.post("", status_code=201)
async def create_self_check(
    body: SelfCheckCreate, user: WorkerUser, transaction: RequestTransaction, idempotency: Idempotency
) -> SelfCheckResponse:
    self_check_id = await idempotency.run_once(
        body.id, lambda: service.create_self_check(transaction, user, body)
    )
    return await get_self_check(self_check_id, user, transaction)


@router.patch("/{self_check_id}")
async def update_self_check(
    self_check_id: UUID,
    body: SelfCheckUpdate,
    user: WorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> SelfCheckResponse:
    await idempotency.run_once(
        self_check_id, lambda: service.update_self_check(transaction, user, self_check_id, body)
    )
    return await get_self_check(self_check_id, user, transaction)
