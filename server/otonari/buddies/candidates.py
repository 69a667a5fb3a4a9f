"""The approved supporters among whom staff choose a buddy."""

from uuid import UUID

from sqlalchemy import Select, any_, func, select
from sqlalchemy.orm import Mapped

from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import select_active_pairs
from otonari.buddies.schemas import BuddyCandidateListQuery
from otonari.buddy_complaints.queries import build_suspension_condition
from otonari.core.orm import Base
from otonari.supporters.models import SupporterProfile
from otonari.users.models import Role, User
from otonari.users.search import normalize_search_text

IS_APPROVED_SUPPORTER = (User.role == Role.SUPPORTER) & User.approved & User.is_active
BUDDY_COUNT = select_active_pairs().where(BuddyPair.supporter_id == User.id).with_only_columns(func.count())


class BuddyCandidate(Base):
    """A read-only mapping of a query; it has no table."""

    __table__ = (
        select(
            User.id,
            User.display_name,
            User.search_name,
            SupporterProfile.area,
            SupporterProfile.languages,
            BUDDY_COUNT.label("buddy_count"),
            build_suspension_condition(User.id).label("is_suspended"),
        )
        .join(SupporterProfile, SupporterProfile.id == User.id)
        .where(IS_APPROVED_SUPPORTER)
        .subquery("buddy_candidates")
    )

    id: Mapped[UUID]
    search_name: Mapped[str]
    area: Mapped[str]
    languages: Mapped[list[str]]
    buddy_count: Mapped[int]


def select_matching_candidates(query: BuddyCandidateListQuery) -> Select[BuddyCandidate]:
    statement = select(BuddyCandidate)
    if query.search:
        matches_name = BuddyCandidate.search_name.contains(
            normalize_search_text(query.search), autoescape=True
        )
        statement = statement.where(
            matches_name | BuddyCandidate.area.icontains(query.search, autoescape=True)
        )
    if query.language:
        statement = statement.where(any_(BuddyCandidate.languages) == query.language)
    if query.is_unpaired:
        statement = statement.where(BuddyCandidate.buddy_count == 0)
    return statement
