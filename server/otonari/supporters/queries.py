from functools import cache

from sqlalchemy import Select, false, func, select
from sqlalchemy.orm import contains_eager

from otonari.supporters.models import ApprovalStatus, SupporterProfile
from otonari.supporters.schemas import SupporterListQuery
from otonari.users.models import Role, User
from otonari.users.queries import build_name_condition


@cache
def select_active_supporters() -> Select[SupporterProfile]:
    user_columns = (User.display_name, User.search_name, User.email, User.phone)
    return (
        select(SupporterProfile)
        .join(SupporterProfile.user)
        .options(contains_eager(SupporterProfile.user).load_only(*user_columns))
        .where(User.role == Role.SUPPORTER, User.is_active)
    )


def select_visible_supporters(user: User) -> Select[SupporterProfile]:
    statement = select_active_supporters()
    match user.role:
        case Role.ADMIN:
            return statement
        case Role.STAFF:
            return statement.where(User.approved)
        case Role.SUPPORTER:
            return statement.where(SupporterProfile.id == user.id)
        case Role.WORKER:
            return statement.where(false())


def select_matching_supporters(user: User, query: SupporterListQuery) -> Select[SupporterProfile]:
    statement = select_visible_supporters(user)
    if query.approval_status:
        statement = statement.where(SupporterProfile.approval_status == query.approval_status)
    if query.search:
        matches_area = SupporterProfile.area.icontains(query.search, autoescape=True)
        statement = statement.where(build_name_condition(query.search) | matches_area)
    return statement


def select_pending_count() -> Select[int]:
    return (
        select(func.count(SupporterProfile.id))
        .join(SupporterProfile.user)
        .where(SupporterProfile.approval_status == ApprovalStatus.PENDING, User.is_active)
    )
