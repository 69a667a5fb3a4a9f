from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.meetings import service
from otonari.meetings.models import Meeting
from otonari.meetings.queries import select_visible_meetings
from otonari.meetings.schemas import (
    MeetingCreate,
    MeetingListQuery,
    MeetingResponse,
    MeetingUpdate,
    WorkerMeetingResponse,
)
from otonari.users.models import Role, User

router = APIRouter(prefix="/meetings", tags=["meetings"])


def get_response_schema(user: User) -> type[WorkerMeetingResponse]:
    return MeetingResponse if user.role == Role.STAFF else WorkerMeetingResponse


@router.get("")
async def list_meetings(
    query: Annotated[MeetingListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[MeetingResponse] | Page[WorkerMeetingResponse]:
    statement = select_visible_meetings(user)
    if query.worker_id:
        statement = statement.where(Meeting.worker_id == query.worker_id)
    sort_columns = [Meeting.held_at, Meeting.id]
    return await fetch_page(
        transaction, statement, query, get_response_schema(user), sort_columns, descending=True
    )


@router.get("/{meeting_id}")
async def get_meeting(
    meeting_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> MeetingResponse | WorkerMeetingResponse:
    meeting = await get_record(transaction, select_visible_meetings(user), meeting_id)
    return get_response_schema(user).model_validate(meeting)


@router.post("", status_code=201)
async def create_meeting(
    body: MeetingCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> MeetingResponse:
    meeting_id = await idempotency.run_once(body.id, lambda: service.create_meeting(transaction, user, body))
    return MeetingResponse.model_validate(await get_meeting(meeting_id, user, transaction))


@router.patch("/{meeting_id}")
async def update_meeting(
    meeting_id: UUID,
    body: MeetingUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> MeetingResponse:
    await idempotency.run_once(
        meeting_id, lambda: service.update_meeting(transaction, user, meeting_id, body)
    )
    return MeetingResponse.model_validate(await get_meeting(meeting_id, user, transaction))
