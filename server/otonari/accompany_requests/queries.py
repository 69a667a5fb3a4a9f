from sqlalchemy import Select, select

from otonari.accompany_requests.models import IS_PENDING, OPEN_ACCOMPANY_STATUSES, AccompanyRequest
from otonari.accompany_requests.schemas import AccompanyRequestListQuery
from otonari.buddies.queries import select_supporter_records
from otonari.users.models import User


def select_visible_requests(user: User) -> Select[AccompanyRequest]:
    return select_supporter_records(AccompanyRequest, user)


def select_open_requests() -> Select[AccompanyRequest]:
    return select(AccompanyRequest).where(AccompanyRequest.status.in_(OPEN_ACCOMPANY_STATUSES))


def select_matching_requests(user: User, query: AccompanyRequestListQuery) -> Select[AccompanyRequest]:
    statement = select_visible_requests(user)
    if query.worker_id:
        statement = statement.where(AccompanyRequest.worker_id == query.worker_id)
    if query.event_id:
        statement = statement.where(AccompanyRequest.event_id == query.event_id)
    if query.is_escalated:
        statement = statement.where(IS_PENDING, AccompanyRequest.escalated_at.is_not(None))
    return statement
