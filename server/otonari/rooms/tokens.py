"""Join tokens: JWTs that name one user and one room."""

from datetime import datetime
from uuid import UUID

from jose import JWTError, jwt

from otonari.auth.sessions import JWT_ALGORITHM
from otonari.core.errors import ForbiddenError
from otonari.settings import Settings

# The audience keeps join tokens and session tokens from being used as each other.
JOIN_TOKEN_AUDIENCE = "room"


def encode_join_token(settings: Settings, user_id: UUID, room_id: UUID, expires_at: datetime) -> str:
    claims = {"aud": JOIN_TOKEN_AUDIENCE, "sub": str(user_id), "room": str(room_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key, JWT_ALGORITHM)


def decode_join_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Return (user_id, room_id)."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key,
            algorithms=[JWT_ALGORITHM],
            audience=JOIN_TOKEN_AUDIENCE,
            options={"require_aud": True, "require_exp": True, "require_sub": True},
        )
    except JWTError as error:
        raise ForbiddenError("join_link_invalid") from error
    return UUID(claims["sub"]), UUID(claims["room"])
