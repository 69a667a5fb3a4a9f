from sqlalchemy import Select, select

from otonari.auth.models import Invite
from otonari.users.models import User
from otonari.users.queries import DIRECTORY_ROLES


def select_admin_invites() -> Select[Invite]:
    """The unused invites that admins manage. A worker's invite belongs to their case."""
    return select(Invite).join(Invite.user).where(User.role.in_(DIRECTORY_ROLES))
