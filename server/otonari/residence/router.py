from uuid import UUID

from fastapi import APIRouter

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.residence import service
from otonari.residence.schemas import ResidenceRecordResponse, ResidenceRecordUpdate
from otonari.workers.queries import select_visible_workers

router = APIRouter(prefix="/workers/{worker_id}/residence", tags=["residence"])


@router.get("")
async def get_residence_record(
    worker_id: UUID, user: StaffUser, transaction: RequestTransaction
) -> ResidenceRecordResponse:
    worker = await get_record(transaction, select_visible_workers(user), worker_id)
    record = await service.get_residence_record(transaction, worker)
    return service.build_residence_response(transaction.runtime.settings, record)


@router.patch("")
async def update_residence_record(
    worker_id: UUID, body: ResidenceRecordUpdate, user: StaffUser, transaction: RequestTransaction
) -> ResidenceRecordResponse:
    record = await service.update_residence_record(transaction, user, worker_id, body)
    return service.build_residence_response(transaction.runtime.settings, record)
