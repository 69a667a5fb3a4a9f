from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.accounts import closure
from otonari.auth.dependencies import AdminUser, StaffUser
from otonari.auth.models import Invite
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import lock_record
from otonari.core.pagination import Page, PageQuery, fetch_column_page
from otonari.invites import service
from otonari.invites.queries import select_admin_invites
from otonari.invites.schemas import InviteCodeResponse, InviteCreate, InviteResponse
from otonari.users.queries import select_visible_users

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(
    query: Annotated[PageQuery, Query()], user: AdminUser, transaction: RequestTransaction
) -> Page[InviteResponse]:
    """List unused invites, newest first."""
    statement, sort_columns = select_admin_invites(), (Invite.created_at, Invite.id)
    return await fetch_column_page(
        transaction, statement, query, InviteResponse, sort_columns, descending=True
    )


@router.post("/invites", status_code=201)
async def create_invite(
    body: InviteCreate, user: AdminUser, transaction: RequestTransaction
) -> InviteCodeResponse:
    return await service.create_invited_user(transaction, user, body)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, admin: AdminUser, transaction: RequestTransaction) -> None:
    invite = await lock_record(transaction, select_admin_invites(), invite_id)
    await closure.revoke_invite(transaction, admin, invite)


@router.post("/users/{user_id}/invite", status_code=201)
async def resend_invite(
    user_id: UUID, admin: AdminUser, transaction: RequestTransaction
) -> InviteCodeResponse:
    user = await lock_record(transaction, select_visible_users(admin), user_id)
    return await service.send_invite(transaction, admin, user)


@router.post("/workers/{worker_id}/invite", status_code=201)
async def invite_worker(
    worker_id: UUID, user: StaffUser, transaction: RequestTransaction
) -> InviteCodeResponse:
    return await service.invite_worker(transaction, user, worker_id)
