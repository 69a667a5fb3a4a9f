from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from otonari.announcements.queries import select_unread_announcement_count
from otonari.attachments.models import FileKind
from otonari.attachments.transfers import UPLOAD_OPENAPI, receive_upload
from otonari.auth.dependencies import NonAdminUser
from otonari.chat import queries, service, summaries, threads
from otonari.chat.models import Message
from otonari.chat.schemas import (
    ChatUnreadCounts,
    ContactListQuery,
    ContactResponse,
    MessageListQuery,
    MessagePage,
    MessageResponse,
    ThreadCreate,
    ThreadResponse,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, PageQuery, fetch_page
from otonari.core.schemas import CreateSchema
from otonari.users.models import User
from otonari.users.queries import build_name_condition

router = APIRouter(prefix="/threads", tags=["chat"])


@router.get("")
async def list_threads(
    query: Annotated[PageQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[ThreadResponse]:
    """List the user's threads that have a message, most recent first."""
    return await summaries.fetch_thread_page(transaction, user, query)


@router.post("")
async def open_thread(
    body: ThreadCreate, user: NonAdminUser, transaction: RequestTransaction
) -> ThreadResponse:
    """Return the thread with a user or about a case, creating it on first use."""
    return await get_thread(await threads.open_thread(transaction, user, body), user, transaction)


@router.get("/unread-counts")
async def count_unread_messages(user: NonAdminUser, transaction: RequestTransaction) -> ChatUnreadCounts:
    return ChatUnreadCounts(
        message_count=await transaction.scalar(queries.select_unread_message_count(user)),
        announcement_count=await transaction.scalar(select_unread_announcement_count(user)),
    )


@router.get("/contacts")
async def list_contacts(
    query: Annotated[ContactListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[ContactResponse]:
    statement = queries.select_contacts(user, query.role)
    if query.search:
        statement = statement.where(build_name_condition(query.search))
    return await fetch_page(transaction, statement, query, ContactResponse, [User.search_name, User.id])


@router.get("/{thread_id}")
async def get_thread(thread_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> ThreadResponse:
    return await summaries.describe_thread(transaction, user, thread_id)


@router.get("/{thread_id}/messages")
async def list_messages(
    thread_id: UUID,
    query: Annotated[MessageListQuery, Query()],
    user: NonAdminUser,
    transaction: RequestTransaction,
) -> MessagePage:
    """List messages newest first. `after` and `before` are sequence numbers."""
    thread = await get_record(transaction, queries.select_visible_threads(user), thread_id)
    statement = queries.select_visible_messages(user).where(Message.thread_id == thread_id)
    if query.after is not None:
        statement = statement.where(Message.sequence_number > query.after)
    if query.before is not None:
        statement = statement.where(Message.sequence_number < query.before)
    page = await fetch_page(
        transaction,
        statement,
        query,
        MessageResponse,
        [Message.sequence_number],
        descending=query.after is None,
    )
    return MessagePage(items=page.items, next_cursor=page.next_cursor, history_version=thread.history_version)


@router.post("/{thread_id}/photos", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def send_photo(
    thread_id: UUID,
    query: Annotated[CreateSchema, Query()],
    request: Request,
    user: NonAdminUser,
    transaction: RequestTransaction,
) -> MessageResponse:
    """Send a photo as the message `id`. A retry with the same `id` returns the stored message."""
    await get_record(transaction, queries.select_visible_threads(user), thread_id)
    # Nothing is written yet. This returns the connection to the pool while a slow upload arrives.
    await transaction.commit()
    async with receive_upload(request, (FileKind.IMAGE,)) as upload:
        return await service.send_photo(transaction, user, thread_id, query.id, upload)
