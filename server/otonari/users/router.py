from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.accounts import closure
from otonari.auth.dependencies import AdminUser, StaffOrAdminUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record, lock_record
from otonari.core.pagination import Page, fetch_page
from otonari.users.models import User
from otonari.users.queries import select_matching_users, select_visible_users
from otonari.users.schemas import UserListQuery, UserResponse

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
async def list_users(
    query: Annotated[UserListQuery, Query()], user: StaffOrAdminUser, transaction: RequestTransaction
) -> Page[UserResponse]:
    statement = select_matching_users(user, query)
    return await fetch_page(transaction, statement, query, UserResponse, [User.search_name, User.id])


@router.get("/{user_id}")
async def get_user(user_id: UUID, admin: AdminUser, transaction: RequestTransaction) -> UserResponse:
    return UserResponse.model_validate(await get_record(transaction, select_visible_users(admin), user_id))


@router.post("/{user_id}/deactivate")
async def deactivate_user(user_id: UUID, admin: AdminUser, transaction: RequestTransaction) -> UserResponse:
    user = await get_record(transaction, select_visible_users(admin), user_id)
    await closure.deactivate_user(transaction, admin, user)
    return UserResponse.model_validate(user)


@router.post("/{user_id}/reactivate")
async def reactivate_user(user_id: UUID, admin: AdminUser, transaction: RequestTransaction) -> UserResponse:
    user = await lock_record(transaction, select_visible_users(admin), user_id)
    closure.reactivate_user(transaction, admin, user)
    return UserResponse.model_validate(user)
