from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.announcements import queries, service
from otonari.announcements.models import Announcement
from otonari.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementResponse,
    RecipientListQuery,
    RecipientResponse,
)
from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser, WorkerUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, PageQuery, fetch_column_page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.users.models import User

router = APIRouter(prefix="/announcements", tags=["announcements"])


@router.get("")
async def list_announcements(
    query: Annotated[PageQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[AnnouncementResponse]:
    statement = queries.select_visible_announcements(user)
    sort_columns = [Announcement.created_at, Announcement.id]
    return await fetch_page(
        transaction, statement, query, AnnouncementResponse, sort_columns, descending=True
    )


@router.get("/{announcement_id}")
async def get_announcement(
    announcement_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> AnnouncementResponse:
    return AnnouncementResponse.model_validate(
        await get_record(transaction, queries.select_visible_announcements(user), announcement_id)
    )


@router.post("", status_code=201)
async def create_announcement(
    body: AnnouncementCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> AnnouncementResponse:
    announcement_id = await idempotency.run_once(
        body.id, lambda: service.create_announcement(transaction, user, body)
    )
    return await get_announcement(announcement_id, user, transaction)


@router.post("/{announcement_id}/read")
async def mark_announcement_read(
    announcement_id: UUID, user: WorkerUser, transaction: RequestTransaction
) -> AnnouncementResponse:
    await service.mark_announcement_read(transaction, user, announcement_id)
    return await get_announcement(announcement_id, user, transaction)


@router.get("/{announcement_id}/recipients")
async def list_announcement_recipients(
    announcement_id: UUID,
    query: Annotated[RecipientListQuery, Query()],
    user: StaffUser,
    transaction: RequestTransaction,
) -> Page[RecipientResponse]:
    announcement = await get_record(transaction, queries.select_visible_announcements(user), announcement_id)
    statement = queries.select_recipients(announcement, has_read=query.has_read)
    return await fetch_column_page(
        transaction, statement, query, RecipientResponse, [User.search_name, User.id]
    )
