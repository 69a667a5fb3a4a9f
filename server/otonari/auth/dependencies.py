from typing import Annotated, Any

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from otonari.auth.models import AuthSession
from otonari.auth.sessions import authenticate_token
from otonari.core.dependencies import RequestTransaction
from otonari.core.errors import ForbiddenError, UnauthorizedError
from otonari.users.models import Role, User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def provide_session(credentials: BearerCredentials, transaction: RequestTransaction) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError("unauthorized")
    return await authenticate_token(transaction, credentials.credentials)


CurrentSession = Annotated[AuthSession, Depends(provide_session)]


def require_roles(*roles: Role) -> Any:
    async def provide_user(session: CurrentSession) -> User:
        if session.user.role not in roles:
            raise ForbiddenError("forbidden")
        return session.user

    return Depends(provide_user)


CurrentUser = Annotated[User, require_roles(*Role)]
AdminUser = Annotated[User, require_roles(Role.ADMIN)]
StaffUser = Annotated[User, require_roles(Role.STAFF)]
WorkerUser = Annotated[User, require_roles(Role.WORKER)]
SupporterUser = Annotated[User, require_roles(Role.SUPPORTER)]
StaffOrAdminUser = Annotated[User, require_roles(Role.STAFF, Role.ADMIN)]
StaffOrWorkerUser = Annotated[User, require_roles(Role.STAFF, Role.WORKER)]
NonAdminUser = Annotated[User, require_roles(Role.STAFF, Role.WORKER, Role.SUPPORTER)]
