from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import with_expression

from otonari.buddies.models import BuddyPair, PairStatus, SupporterRecord
from otonari.buddies.schemas import PairListQuery
from otonari.cases.queries import select_case_records
from otonari.users.models import Role, User

SupporterRecordT = TypeVar("SupporterRecordT", bound=SupporterRecord)


def select_supporter_records(model: type[SupporterRecordT], user: User) -> Select[SupporterRecordT]:
    """The visibility of a case record, extended to the approved supporter whom it names."""
    if user.role == Role.SUPPORTER and user.approved:
        return select(model).where(model.supporter_id == user.id)
    return select_case_records(model, user)


def select_visible_pairs(user: User) -> Select[BuddyPair]:
    return select_supporter_records(BuddyPair, user)


def select_pair_details(user: User) -> Select[BuddyPair]:
    """The visible pairs. For staff, an active pair includes the supporter's phone number."""
    if user.role != Role.STAFF:
        return select_visible_pairs(user)
    phone = select(User.phone).where(User.id == BuddyPair.supporter_id, BuddyPair.status == PairStatus.ACTIVE)
    return select_visible_pairs(user).options(
        with_expression(BuddyPair.supporter_phone, phone.scalar_subquery())
    )


def select_matching_pairs(user: User, query: PairListQuery) -> Select[BuddyPair]:
    statement = select_pair_details(user)
    if query.worker_id:
        statement = statement.where(BuddyPair.worker_id == query.worker_id)
    if query.status:
        statement = statement.where(BuddyPair.status == query.status)
    return statement


def select_unended_pairs() -> Select[BuddyPair]:
    return select(BuddyPair).where(BuddyPair.status != PairStatus.ENDED)


def select_active_pairs() -> Select[BuddyPair]:
    return select(BuddyPair).where(BuddyPair.status == PairStatus.ACTIVE)


def select_paired_worker_ids(supporter_id: UUID) -> Select[UUID]:
    pairs = select_active_pairs().where(BuddyPair.supporter_id == supporter_id)
    return pairs.with_only_columns(BuddyPair.worker_id)


def select_paired_supporter_ids(org_id: UUID | None) -> Select[UUID]:
    """The supporters who are the active buddy of a worker in the organisation."""
    return select_active_pairs().where(BuddyPair.org_id == org_id).with_only_columns(BuddyPair.supporter_id)


def select_buddy_id(worker_id: UUID) -> Select[UUID]:
    pairs = select_active_pairs().where(BuddyPair.worker_id == worker_id)
    return pairs.with_only_columns(BuddyPair.supporter_id)
