from uuid import UUID

from otonari.accompany_requests.service import cancel_requests_of_event, move_requests_of_event
from otonari.audit.service import record_audit_event
from otonari.core.clock import get_japan_today, to_japan_date
from otonari.core.errors import ForbiddenError, InvalidValueError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.events.models import Event
from otonari.events.queries import select_audience_ids, select_visible_events
from otonari.events.schemas import EventCreate, EventUpdate
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User


def check_event_date(event: Event) -> None:
    if to_japan_date(event.date) < get_japan_today():
        raise InvalidValueError("date_already_passed", field="date")


def publish_event_change(transaction: Transaction, actor: User, event: Event, action: str) -> None:
    record_audit_event(transaction, actor, action, event.id)
    emit_resource_changed(transaction, select_audience_ids(event), "events")


async def create_event(transaction: Transaction, user: User, body: EventCreate) -> Event:
    if not user.approved:
        raise ForbiddenError("forbidden")
    event = Event(**body.get_values(), created_by=user.id, org_id=user.org_id)
    check_event_date(event)
    transaction.add(event)
    publish_event_change(transaction, user, event, "event_created")
    return event


async def update_event(transaction: Transaction, user: User, event_id: UUID, body: EventUpdate) -> None:
    event = await lock_record(transaction, select_visible_events(user), event_id)
    can_edit = event.org_id == user.org_id if event.org_id else event.created_by == user.id
    if not can_edit:
        raise ForbiddenError("forbidden")
    check_edit_conflict(event, body)
    previous_place = event.place
    changed_fields = apply_changes(event, body.get_changes())
    if "date" in changed_fields:
        check_event_date(event)
    if event.is_cancelled:
        await cancel_requests_of_event(transaction, user, event)
    elif {"date", "place"}.intersection(changed_fields):
        await move_requests_of_event(transaction, user, event, previous_place)
    publish_event_change(transaction, user, event, "event_updated")
