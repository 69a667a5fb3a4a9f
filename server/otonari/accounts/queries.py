from sqlalchemy import Select, select

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.users.models import User


def select_visible_sessions(user: User) -> Select[AuthSession]:
    return select(AuthSession).where(AuthSession.user_id == user.id, AuthSession.expires_at > get_now())
