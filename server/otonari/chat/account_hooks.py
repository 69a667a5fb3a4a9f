from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from otonari.attachments.service import delete_parent_attachments
from otonari.chat import queries
from otonari.chat.models import HAS_UNREAD_MESSAGES, Message, MessageKind, Thread, ThreadKind, ThreadMember
from otonari.chat.schemas import MessageResponse
from otonari.chat.service import (
    MESSAGE_NOTIFICATION_KIND,
    MESSAGE_PARENT_TYPE,
    insert_message,
    publish_message,
)
from otonari.chat.threads import ensure_thread
from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification
from otonari.realtime.service import emit_resource_changed
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def lock_member_threads(transaction: Transaction, user: User, *other_ids: UUID) -> Sequence[Thread]:
    thread_ids = {*await transaction.scalars(queries.select_member_thread_ids(user.id)), *other_ids}
    statement = (
        select(Thread)
        .where(Thread.id.in_(thread_ids))
        .order_by(Thread.id)
        .execution_options(populate_existing=True)
    )
    return (await transaction.scalars(statement.with_for_update(of=Thread, key_share=True))).all()


async def handle_access_reset(transaction: Transaction, actor: User | None, user: User) -> None:
    """Post the reset in the user's threads, creating a worker's case and buddy threads if absent."""
    required_ids = []
    if user.role == Role.WORKER:
        required_ids.append(await ensure_thread(transaction, user))
        if buddy := await transaction.scalar(queries.select_contacts(user, Role.SUPPORTER)):
            required_ids.append(await ensure_thread(transaction, user, buddy))
    for thread in await lock_member_threads(transaction, user, *required_ids):
        if thread.is_closed:
            continue
        if message := await insert_message(
            transaction, thread, user, id=uuid4(), kind=MessageKind.ACCESS_RESET
        ):
            await publish_message(transaction, thread, message)


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    """Add a departing staff member's unread case threads to the lists of the new responsible staff."""
    if user.role == Role.STAFF:
        copied_columns = [column for column in ThreadMember.__table__.c if column.name != "user_id"]
        unread_cases = (
            queries.select_memberships(user)
            .with_only_columns(*copied_columns, Thread.responsible_staff_id, maintain_column_froms=True)
            .where(
                HAS_UNREAD_MESSAGES, Thread.kind == ThreadKind.CASE, Thread.responsible_staff_id.is_not(None)
            )
        )
        await transaction.execute(
            insert(ThreadMember)
            .from_select([*copied_columns, "user_id"], unread_cases)
            .on_conflict_do_nothing()
        )
    emit_resource_changed(
        transaction, queries.select_peer_ids(user.id), "threads", "messages", "notifications"
    )


async def erase_user_data(transaction: Transaction, user: User) -> None:
    """Delete the user's direct messages. Case threads are support records, so their messages stay."""
    is_member = Thread.id.in_(queries.select_member_thread_ids(user.id))
    await transaction.execute(
        update(Thread).where(is_member).values(history_version=Thread.history_version + 1)
    )

    direct_thread_ids = select(Thread.id).where(is_member, Thread.kind == ThreadKind.DIRECT)
    is_erased = Message.thread_id.in_(direct_thread_ids) & (Message.sender_id == user.id)
    await delete_parent_attachments(transaction, MESSAGE_PARENT_TYPE, select(Message.id).where(is_erased))
    await transaction.execute(delete(Message).where(is_erased))
    await transaction.execute(
        update(ThreadMember)
        .where(ThreadMember.thread_id.in_(direct_thread_ids))
        .values(last_read_sequence_number=ThreadMember.last_received_sequence_number)
    )
    await transaction.execute(
        delete(Notification).where(
            Notification.user_id.in_(queries.select_peer_ids(user.id)),
            Notification.kind == MESSAGE_NOTIFICATION_KIND,
            Notification.actor_id == user.id,
        )
    )


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    statement = queries.select_visible_messages(user).where(
        Message.thread_id.in_(queries.select_member_thread_ids(user.id))
    )
    if user.role == Role.STAFF:
        statement = statement.where((Thread.kind == ThreadKind.DIRECT) | (Message.sender_id == user.id))
    statement = statement.order_by(Message.thread_id, Message.sequence_number)
    return {"messages": await export_records(transaction, statement, MessageResponse)}
