from uuid import UUID

from fastapi import APIRouter

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.housing import service
from otonari.housing.schemas import HousingResponse, HousingUpdate
from otonari.idempotency.dependencies import Idempotency
from otonari.workers.queries import select_visible_workers

router = APIRouter(prefix="/workers/{worker_id}/housing", tags=["housing"])


@router.get("")
async def get_housing(
    worker_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> HousingResponse:
    """Until staff record something, the response is a blank record whose `type` is null."""
    worker = await get_record(transaction, select_visible_workers(user), worker_id)
    return service.build_housing_response(await service.load_housing(transaction, worker))


@router.patch("")
async def update_housing(
    worker_id: UUID,
    body: HousingUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> HousingResponse:
    await idempotency.run_once(worker_id, lambda: service.update_housing(transaction, user, worker_id, body))
    return await get_housing(worker_id, user, transaction)
