from fastapi import APIRouter
from sqlalchemy import select

from otonari.auth.dependencies import WorkerUser
from otonari.core.dependencies import RequestTransaction
from otonari.emergency.schemas import EmergencyCardResponse
from otonari.housing.models import HousingRecord
from otonari.users.models import User
from otonari.workers.models import Worker

router = APIRouter(prefix="/emergency-card", tags=["emergency"])


@router.get("")
async def get_emergency_card(user: WorkerUser, transaction: RequestTransaction) -> EmergencyCardResponse:
    address = await transaction.scalar(select(HousingRecord.address).where(HousingRecord.id == user.id))
    assigned_staff = await transaction.scalar(
        select(User)
        .join(Worker, Worker.assigned_staff_id == User.id)
        .where(Worker.id == user.id, User.is_active)
    )
    return EmergencyCardResponse(address=address, assigned_staff=assigned_staff)
