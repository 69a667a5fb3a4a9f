from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.fakes.mail import FakeMailGateway, SentEmail
from dev.seeding import DevLogin, list_dev_logins
from otonari.auth.schemas import EmailCodeRequest, SignInResponse
from otonari.auth.sessions import start_session
from otonari.core.dependencies import RequestTransaction
from otonari.core.errors import NotFoundError
from otonari.users.models import User

router = APIRouter()


@router.get("/emails")
async def list_emails(request: Request, to: str | None = None) -> list[SentEmail]:
    gateway: FakeMailGateway = request.app.state.runtime.gateways.mail
    return gateway.list_emails(to)


@router.get("/logins")
async def list_logins() -> list[DevLogin]:
    return list_dev_logins()


@router.post("/sessions")
async def create_session(body: EmailCodeRequest, transaction: RequestTransaction) -> SignInResponse:
    """Sign in as the user with `body.email`, without a code."""
    user = await transaction.scalar(select(User).where(User.email == body.email))
    if user is None:
        raise NotFoundError("not_found")
    return await start_session(transaction, user, "Test login")
