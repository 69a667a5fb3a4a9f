from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import NonAdminUser, require_roles
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_column_page
from otonari.events import queries, service
from otonari.events.models import Event
from otonari.events.schemas import EventCreate, EventListQuery, EventResponse, EventUpdate
from otonari.idempotency.dependencies import Idempotency
from otonari.users.models import Role, User

router = APIRouter(prefix="/events", tags=["events"])

EventAuthor = Annotated[User, require_roles(Role.STAFF, Role.SUPPORTER)]


@router.get("")
async def list_events(
    query: Annotated[EventListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[EventResponse]:
    statement = queries.select_matching_events(user, query)
    return await fetch_column_page(transaction, statement, query, EventResponse, [Event.date, Event.id])


@router.get("/{event_id}")
async def get_event(event_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> EventResponse:
    event = await get_record(transaction, queries.select_visible_events(user), event_id)
    return EventResponse.model_validate(event)


@router.post("", status_code=201)
async def create_event(
    body: EventCreate, user: EventAuthor, transaction: RequestTransaction, idempotency: Idempotency
) -> EventResponse:
    event_id = await idempotency.run_once(body.id, lambda: service.create_event(transaction, user, body))
    return await get_event(event_id, user, transaction)


@router.patch("/{event_id}")
async def update_event(
    event_id: UUID,
    body: EventUpdate,
    user: EventAuthor,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> EventResponse:
    """Open requests to attend the event follow its date and place, and are cancelled with it."""
    await idempotency.run_once(event_id, lambda: service.update_event(transaction, user, event_id, body))
    return await get_event(event_id, user, transaction)
