from fastapi import APIRouter

from otonari.accounts import service
from otonari.accounts.schemas import AccountUpdate
from otonari.auth.dependencies import CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.idempotency.dependencies import Idempotency
from otonari.users.schemas import UserResponse

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, transaction: RequestTransaction, idempotency: Idempotency
) -> UserResponse:
    await idempotency.run_once(user.id, lambda: service.update_account(transaction, user, body))
    return await get_account(user)
