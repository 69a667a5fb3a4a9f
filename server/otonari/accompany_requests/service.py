from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement

from otonari.accompany_requests.models import OPEN_ACCOMPANY_STATUSES, AccompanyRequest, AccompanyStatus
from otonari.accompany_requests.queries import select_open_requests, select_visible_requests
from otonari.accompany_requests.schemas import AccompanyRequestCreate
from otonari.buddies.changes import lock_active_pair, publish_supporter_change
from otonari.buddies.models import BuddyPair
from otonari.core.clock import CLOCK_SKEW_TOLERANCE, get_japan_today, get_now, to_japan_date
from otonari.core.errors import ConflictError, ForbiddenError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.events.models import Event
from otonari.events.queries import select_visible_events
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.users.models import User

# The statuses from which each status can be reached.
SOURCE_STATUSES = {
    AccompanyStatus.ACCEPTED: (AccompanyStatus.PENDING,),
    AccompanyStatus.DECLINED: (AccompanyStatus.PENDING,),
    AccompanyStatus.CANCELLED: OPEN_ACCOMPANY_STATUSES,
    AccompanyStatus.DONE: (AccompanyStatus.ACCEPTED,),
}


async def notify_request_change(
    transaction: Transaction, actor: User, request: AccompanyRequest, kind: str
) -> None:
    content = NotificationContent(
        kind,
        NotificationCategory.REQUESTS,
        route="AccompanyRequest",
        params={"requestId": request.id},
        values={"time": request.date},
        actor_id=actor.id,
        worker_id=request.worker_id,
    )
    await notify(transaction, [request.worker_id, request.supporter_id], content)


def change_request_status(
    transaction: Transaction, actor: User, request: AccompanyRequest, status: AccompanyStatus
) -> None:
    if request.status not in SOURCE_STATUSES[status]:
        raise ConflictError("accompany_request_changed")
    request.status = status
    publish_supporter_change(transaction, actor, request, f"accompany_{status}", "accompany-requests")


async def copy_event_details(
    transaction: Transaction, worker: User, request: AccompanyRequest, event_id: UUID
) -> None:
    # FOR SHARE makes a concurrent change of the event wait, so that it finds this request.
    event = await get_record(
        transaction, select_visible_events(worker).with_for_update(of=Event, read=True), event_id
    )
    if event.is_cancelled or to_japan_date(event.date) < get_japan_today():
        raise ConflictError("event_closed")
    if await transaction.scalar(select_open_requests().filter_by(event_id=event_id, worker_id=worker.id)):
        raise ConflictError("event_already_requested")
    request.date = event.date
    request.meeting_point = request.meeting_point or event.place


def check_request_fields(body: AccompanyRequestCreate) -> None:
    if not body.purpose_key and not body.purpose:
        raise InvalidValueError("value_required", field="purpose")
    if body.date is None:
        raise InvalidValueError("value_required", field="date")
    if body.date < get_now() - CLOCK_SKEW_TOLERANCE:
        raise InvalidValueError("date_already_passed", field="date")


async def create_request(
    transaction: Transaction, worker: User, body: AccompanyRequestCreate
) -> AccompanyRequest:
    pair = await lock_active_pair(transaction, worker, worker.id)
    if pair is None:
        raise ConflictError("no_buddy")
    request = AccompanyRequest(
        **body.get_values(), worker_id=worker.id, org_id=pair.org_id, supporter_id=pair.supporter_id
    )
    if body.event_id:
        await copy_event_details(transaction, worker, request, body.event_id)
    else:
        check_request_fields(body)
    transaction.add(request)
    publish_supporter_change(
        transaction, worker, request, "accompany_requested", "accompany-requests", "events"
    )
    await notify_request_change(transaction, worker, request, "accompany_requested")
    return request


async def update_request_status(
    transaction: Transaction, user: User, request_id: UUID, status: AccompanyStatus
) -> None:
    request = await lock_record(transaction, select_visible_requests(user), request_id)
    if status != AccompanyStatus.CANCELLED and user.id != request.supporter_id:
        raise ForbiddenError("forbidden")
    if status != request.status:
        change_request_status(transaction, user, request, status)
        await notify_request_change(transaction, user, request, f"accompany_{status}")


async def lock_open_requests(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[AccompanyRequest]:
    statement = select_open_requests().where(*conditions).with_for_update(of=AccompanyRequest, key_share=True)
    return (await transaction.scalars(statement)).all()


async def close_requests_of_pair(transaction: Transaction, actor: User, pair: BuddyPair) -> None:
    """Decline the pair's pending requests and cancel its accepted ones."""
    conditions = (
        AccompanyRequest.worker_id == pair.worker_id,
        AccompanyRequest.supporter_id == pair.supporter_id,
    )
    for request in await lock_open_requests(transaction, *conditions):
        is_pending = request.status == AccompanyStatus.PENDING
        status = AccompanyStatus.DECLINED if is_pending else AccompanyStatus.CANCELLED
        change_request_status(transaction, actor, request, status)


async def cancel_requests_of_event(transaction: Transaction, actor: User, event: Event) -> None:
    for request in await lock_open_requests(transaction, AccompanyRequest.event_id == event.id):
        change_request_status(transaction, actor, request, AccompanyStatus.CANCELLED)
        await notify_request_change(transaction, actor, request, "event_cancelled")


async def move_requests_of_event(
    transaction: Transaction, actor: User, event: Event, previous_place: str
) -> None:
    for request in await lock_open_requests(transaction, AccompanyRequest.event_id == event.id):
        request.date = event.date
        if request.meeting_point == previous_place:
            request.meeting_point = event.place
        publish_supporter_change(transaction, actor, request, "accompany_moved", "accompany-requests")
        await notify_request_change(transaction, actor, request, "event_moved")
