from uuid import UUID

from fastapi import APIRouter

from otonari.auth.dependencies import AdminUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.invites import service
from otonari.invites.schemas import InviteCodeResponse, InviteCreate

router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invite(
    body: InviteCreate, user: AdminUser, transaction: RequestTransaction
) -> InviteCodeResponse:
    return await service.create_invited_user(transaction, user, body)


@router.post("/workers/{worker_id}/invite", status_code=201)
async def invite_worker(
    worker_id: UUID, user: StaffUser, transaction: RequestTransaction
) -> InviteCodeResponse:
    return await service.invite_worker(transaction, user, worker_id)
