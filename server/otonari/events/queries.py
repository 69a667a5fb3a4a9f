from uuid import UUID

from sqlalchemy import CompoundSelect, Select, any_, false, func, literal, select

from otonari.accompany_requests.models import AccompanyRequest
from otonari.accompany_requests.queries import select_open_requests
from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import select_active_pairs, select_paired_supporter_ids
from otonari.core.clock import get_japan_day_end, get_japan_day_start
from otonari.events.models import Event
from otonari.events.schemas import EventListQuery
from otonari.users.models import Role, User


def select_visible_events(user: User) -> Select[Event]:
    """An organisation sees its own events and those of its workers' buddies.

    A supporter sees their own, and those of their open accompaniment requests.
    """
    if user.org_id:
        # Unlike IN or EXISTS, an array lets each side of the OR use its own index.
        buddy_ids = select_paired_supporter_ids(user.org_id).distinct().scalar_subquery()
        is_by_buddy = Event.created_by == any_(func.array(buddy_ids))
        return select(Event).where((Event.org_id == user.org_id) | is_by_buddy)
    if user.role == Role.SUPPORTER and user.approved:
        requests = select_open_requests().filter_by(supporter_id=user.id)
        is_requested = Event.id.in_(requests.with_only_columns(AccompanyRequest.event_id))
        return select(Event).where((Event.created_by == user.id) | is_requested)
    return select(Event).where(false())


def select_matching_events(user: User, query: EventListQuery) -> Select[Event]:
    statement = select_visible_events(user)
    if query.date_from:
        statement = statement.where(Event.date >= get_japan_day_start(query.date_from))
    if query.date_to:
        statement = statement.where(Event.date <= get_japan_day_end(query.date_to))
    if query.kind:
        statement = statement.where(Event.kind == query.kind)
    return statement


def select_audience_ids(event: Event) -> CompoundSelect[UUID]:
    buddy_org_ids = (
        select_active_pairs().filter_by(supporter_id=event.created_by).with_only_columns(BuddyPair.org_id)
    )
    members = select(User.id).where(User.org_id.in_([event.org_id] if event.org_id else buddy_org_ids))
    return members.union(select(literal(event.created_by)))
