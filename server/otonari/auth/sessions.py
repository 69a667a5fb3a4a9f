"""Session tokens: JWTs that are valid only while their AuthSession row exists."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import ColumnElement, delete

from otonari.auth.models import AuthSession, Invite
from otonari.auth.schemas import SignInResponse
from otonari.core.clock import get_now
from otonari.core.errors import UnauthorizedError
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User
from otonari.users.schemas import UserResponse

JWT_ALGORITHM = "HS256"
TOKEN_LIFETIME_DAYS = {Role.WORKER: 90, Role.SUPPORTER: 90, Role.STAFF: 30, Role.ADMIN: 30}


def issue_token(transaction: Transaction, session: AuthSession) -> SignInResponse:
    """Extend `session` by a full lifetime and return a token for it."""
    session.refreshed_at = get_now()
    session.expires_at = get_now() + timedelta(days=TOKEN_LIFETIME_DAYS[session.user.role])
    claims = {"sub": str(session.user.id), "sid": str(session.id), "exp": session.expires_at}
    token = jwt.encode(claims, transaction.runtime.settings.secret_key, JWT_ALGORITHM)
    return SignInResponse(token=token, user=UserResponse.model_validate(session.user))


async def start_session(transaction: Transaction, user: User, device_name: str) -> SignInResponse:
    user.first_signed_in_at = user.first_signed_in_at or get_now()
    await transaction.execute(delete(Invite).where(Invite.user_id == user.id))
    session = AuthSession(id=uuid4(), user=user, device_name=device_name)
    transaction.add(session)
    return issue_token(transaction, session)


async def authenticate_token(transaction: Transaction, token: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            transaction.runtime.settings.secret_key,
            algorithms=[JWT_ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
        session_id = UUID(claims["sid"])
    except (JWTError, KeyError) as error:
        raise UnauthorizedError("unauthorized") from error
    session = await transaction.get(AuthSession, session_id)
    if session is None or not session.user.is_active:
        raise UnauthorizedError("unauthorized")
    return session


async def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition` and disconnect their sockets."""
    socket_ids = await transaction.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.socket_id)
    )
    for socket_id in filter(None, socket_ids):
        transaction.register_after_commit(partial(transaction.runtime.socket_server.disconnect, socket_id))
