from uuid import UUID

from sqlalchemy import Select, select

from otonari.users.models import Role, User


def select_active_staff(org_id: UUID | None) -> Select[User]:
    return select(User).where(User.org_id == org_id, User.role == Role.STAFF, User.is_active)


def select_visible_users(user: User) -> Select[User]:
    """The user directory. It omits workers, whose details are visible through their case only."""
    if user.role == Role.ADMIN:
        return select(User).where(User.role.in_([Role.STAFF, Role.SUPPORTER, Role.ADMIN]))
    return select_active_staff(user.org_id)
