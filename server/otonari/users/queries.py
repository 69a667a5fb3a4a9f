from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, select

from otonari.users.models import Role, User
from otonari.users.schemas import UserListQuery
from otonari.users.search import normalize_search_text

UserIds = Collection[UUID] | Select[UUID] | CompoundSelect[UUID]

DIRECTORY_ROLES = (Role.STAFF, Role.SUPPORTER, Role.ADMIN)


def build_name_condition(search: str) -> ColumnElement[bool]:
    return User.search_name.contains(normalize_search_text(search), autoescape=True)


def select_admin_ids() -> Select[UUID]:
    return select(User.id).where(User.role == Role.ADMIN, User.is_active)


def select_active_staff(org_id: UUID | None) -> Select[User]:
    return select(User).where(User.org_id == org_id, User.role == Role.STAFF, User.is_active)


def select_active_staff_ids(org_id: UUID | None) -> Select[UUID]:
    return select_active_staff(org_id).with_only_columns(User.id)


def select_visible_users(user: User) -> Select[User]:
    """The user directory. It omits workers, whose details are visible through their case only."""
    if user.role == Role.ADMIN:
        return select(User).where(User.role.in_(DIRECTORY_ROLES), User.deleted_at.is_(None))
    return select_active_staff(user.org_id)


def select_matching_users(user: User, query: UserListQuery) -> Select[User]:
    statement = select_visible_users(user)
    if query.role:
        statement = statement.where(User.role == query.role)
    if query.org_id:
        statement = statement.where(User.org_id == query.org_id)
    if query.search:
        statement = statement.where(build_name_condition(query.search))
    return statement
