from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.duty_overrides import service
from otonari.duty_overrides.models import DutyOverride
from otonari.duty_overrides.queries import select_visible_duty_overrides
from otonari.duty_overrides.schemas import DutyOverrideCreate, DutyOverrideListQuery, DutyOverrideResponse
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/duty-overrides", tags=["duty-overrides"])


@router.get("")
async def list_duty_overrides(
    query: Annotated[DutyOverrideListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[DutyOverrideResponse]:
    statement = select_visible_duty_overrides(user).where(DutyOverride.worker_id == query.worker_id)
    return await fetch_page(transaction, statement, query, DutyOverrideResponse, [DutyOverride.category])


@router.post("", status_code=201)
async def create_duty_override(
    body: DutyOverrideCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> DutyOverrideResponse:
    override_id = await idempotency.run_once(
        body.id, lambda: service.create_duty_override(transaction, user, body)
    )
    override = await get_record(transaction, select_visible_duty_overrides(user), override_id)
    return DutyOverrideResponse.model_validate(override)


@router.delete("/{override_id}", status_code=204)
async def delete_duty_override(
    override_id: UUID, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> None:
    await idempotency.run_once(
        override_id, lambda: service.delete_duty_override(transaction, user, override_id)
    )
