"""Describes threads as one user sees them, from columns: a page would otherwise load 150 ORM records."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Bundle

from otonari.chat.models import Message, Thread, ThreadKind, ThreadMember
from otonari.chat.queries import select_memberships, select_visible_threads
from otonari.chat.schemas import ContactResponse, MessageResponse, ThreadResponse
from otonari.core.errors import NotFoundError
from otonari.core.pagination import Page, PageQuery, build_page, select_page
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User, select_display_name

SummaryRow = Row[*tuple[Any, ...]]

IS_LAST_MESSAGE = (Message.thread_id == Thread.id) & (Message.sequence_number == Thread.last_sequence_number)


@cache
def list_summary_columns() -> list[Any]:
    members = ThreadMember.__table__.alias()
    # Each member's last_read_sequence_number, by user id as text.
    read_marks = select(
        func.jsonb_object_agg(members.c.user_id, members.c.last_read_sequence_number, type_=JSONB)
    ).where(members.c.thread_id == Thread.id)
    return [
        Thread.id,
        Thread.kind,
        Thread.is_closed,
        Thread.last_sequence_number,
        Thread.worker_id,
        Thread.staff_id,
        Thread.supporter_id,
        select_display_name(Thread.worker_id).label("worker_name"),
        select_display_name(Thread.staff_id).label("staff_name"),
        select_display_name(Thread.supporter_id).label("supporter_name"),
        read_marks.label("read_marks"),
        Bundle("last_message", *(getattr(Message, name) for name in MessageResponse.model_fields)),
    ]


def select_summaries(threads: Select[Any]) -> Select[Any]:
    statement = threads.with_only_columns(*list_summary_columns(), maintain_column_froms=True)
    return statement.outerjoin(Message, IS_LAST_MESSAGE)


def find_peer(thread: SummaryRow, user: User) -> ContactResponse | None:
    for role, user_id, name in (
        (Role.WORKER, thread.worker_id, thread.worker_name),
        (Role.STAFF, thread.staff_id, thread.staff_name),
        (Role.SUPPORTER, thread.supporter_id, thread.supporter_name),
    ):
        if user_id and user_id != user.id:
            return ContactResponse(id=user_id, role=role, display_name=name)
    return None


def get_visible_last_message(thread: SummaryRow, user: User) -> SummaryRow | None:
    message = thread.last_message
    if message.id is None:
        return None
    precedes_reset = user.access_reset_at and message.created_at < user.access_reset_at
    return None if precedes_reset and thread.kind == ThreadKind.DIRECT else message


def build_thread_response(thread: SummaryRow, user: User) -> ThreadResponse:
    peer = find_peer(thread, user)
    read_marks = thread.read_marks or {}
    own_read_mark = read_marks.pop(str(user.id), thread.last_sequence_number)
    peer_read_mark = read_marks.get(str(peer.id), 0) if peer else max(read_marks.values(), default=0)
    return ThreadResponse(
        id=thread.id,
        kind=thread.kind,
        peer=peer,
        is_closed=thread.is_closed,
        last_message=get_visible_last_message(thread, user),
        unread_count=thread.last_sequence_number - own_read_mark,
        last_read_sequence_number=own_read_mark,
        peer_read_sequence_number=peer_read_mark,
    )


async def describe_thread(transaction: Transaction, user: User, thread_id: UUID) -> ThreadResponse:
    statement = select_summaries(select_visible_threads(user)).where(Thread.id == thread_id)
    thread = (await transaction.execute(statement)).first()
    if thread is None:
        raise NotFoundError("not_found")
    return build_thread_response(thread, user)


async def fetch_thread_page(transaction: Transaction, user: User, query: PageQuery) -> Page[ThreadResponse]:
    sort_columns = [ThreadMember.last_message_at, ThreadMember.thread_id]
    statement = select_summaries(select_memberships(user)).add_columns(*sort_columns)
    result = await transaction.execute(select_page(statement, query, sort_columns, descending=True))
    return build_page(
        result.all(), query, ThreadResponse, sort_columns, lambda row: build_thread_response(row, user)
    )
