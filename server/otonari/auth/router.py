from fastapi import APIRouter, Depends, Request

from otonari.auth import service
from otonari.auth.dependencies import CurrentSession
from otonari.auth.models import AuthSession
from otonari.auth.rate_limits import SIGN_IN_REQUESTS_PER_ADDRESS, consume_rate_limit
from otonari.auth.schemas import EmailCodeRequest, EmailSignInRequest, InviteSignInRequest, SignInResponse
from otonari.auth.sessions import issue_token, revoke_sessions
from otonari.core.dependencies import RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_client_address(request: Request) -> None:
    client_address = request.client.host if request.client else ""
    await consume_rate_limit(request.app.state.runtime, SIGN_IN_REQUESTS_PER_ADDRESS, client_address)


@router.post("/email-code", status_code=204, dependencies=[Depends(limit_client_address)])
async def request_sign_in_code(body: EmailCodeRequest, transaction: RequestTransaction) -> None:
    await service.request_sign_in_code(transaction, body.email)


@router.post("/verify", dependencies=[Depends(limit_client_address)])
async def sign_in_with_email(body: EmailSignInRequest, transaction: RequestTransaction) -> SignInResponse:
    return await service.sign_in_with_email(transaction, body)


@router.post("/invite", dependencies=[Depends(limit_client_address)])
async def sign_in_with_invite(body: InviteSignInRequest, transaction: RequestTransaction) -> SignInResponse:
    return await service.sign_in_with_invite(transaction, body)


@router.post("/refresh")
async def refresh_token(session: CurrentSession, transaction: RequestTransaction) -> SignInResponse:
    return issue_token(transaction, session)


@router.post("/logout", status_code=204)
async def sign_out(session: CurrentSession, transaction: RequestTransaction) -> None:
    await revoke_sessions(transaction, AuthSession.id == session.id)
