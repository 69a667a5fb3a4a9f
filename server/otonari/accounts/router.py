from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from otonari.accounts import closure, service
from otonari.accounts.queries import select_visible_sessions
from otonari.accounts.schemas import AccountExportResponse, AccountUpdate, EmailChange, SessionResponse
from otonari.auth.dependencies import CurrentSession, CurrentUser
from otonari.auth.models import AuthSession
from otonari.auth.schemas import EmailCodeRequest
from otonari.auth.sessions import revoke_sessions
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, PageQuery, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.users.schemas import UserResponse

router = APIRouter(prefix="/me", tags=["accounts"])


async def release_connection(user: CurrentUser, transaction: RequestTransaction) -> None:
    """Return the connection that authentication used to the pool, because a rate limit takes its own."""
    await transaction.commit()


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, transaction: RequestTransaction, idempotency: Idempotency
) -> UserResponse:
    await idempotency.run_once(user.id, lambda: service.update_account(transaction, user, body))
    return await get_account(user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, transaction: RequestTransaction) -> None:
    await closure.delete_account(transaction, user, user)


@router.post("/email-code", status_code=204, dependencies=[Depends(release_connection)])
async def request_email_change(
    body: EmailCodeRequest, user: CurrentUser, transaction: RequestTransaction
) -> None:
    await service.request_email_change(transaction, user, body.email)


@router.put("/email", dependencies=[Depends(release_connection)])
async def change_email(body: EmailChange, user: CurrentUser, transaction: RequestTransaction) -> UserResponse:
    await service.change_email(transaction, user, body)
    return await get_account(user)


@router.get("/export")
async def export_account(user: CurrentUser, transaction: RequestTransaction) -> AccountExportResponse:
    return await service.export_account(transaction, user)


@router.get("/sessions")
async def list_sessions(
    query: Annotated[PageQuery, Query()], session: CurrentSession, transaction: RequestTransaction
) -> Page[SessionResponse]:
    statement, sort_columns = select_visible_sessions(session.user), (AuthSession.created_at, AuthSession.id)
    page = await fetch_page(transaction, statement, query, SessionResponse, sort_columns, descending=True)
    for item in page.items:
        item.is_current = item.id == session.id
    return page


@router.delete("/sessions/{session_id}", status_code=204)
async def revoke_session(session_id: UUID, user: CurrentUser, transaction: RequestTransaction) -> None:
    session = await get_record(transaction, select_visible_sessions(user), session_id)
    await revoke_sessions(transaction, AuthSession.id == session.id)
