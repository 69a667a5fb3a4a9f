from typing import Annotated

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrAdminUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.pagination import Page, fetch_page
from otonari.users.models import User
from otonari.users.queries import select_visible_users
from otonari.users.schemas import UserListQuery, UserResponse

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
async def list_users(
    query: Annotated[UserListQuery, Query()], user: StaffOrAdminUser, transaction: RequestTransaction
) -> Page[UserResponse]:
    statement = select_visible_users(user)
    if query.role:
        statement = statement.where(User.role == query.role)
    if query.org_id:
        statement = statement.where(User.org_id == query.org_id)
    return await fetch_page(transaction, statement, query, UserResponse, [User.search_name, User.id])
