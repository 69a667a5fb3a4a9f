from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from starlette.datastructures import UploadFile

from otonari.attachments.schemas import AttachmentCreate
from otonari.attachments.service import create_attachment
from otonari.chat.models import Message, MessageKind, Thread, ThreadKind, ThreadMember
from otonari.chat.queries import select_audience_ids, select_visible_messages, select_visible_threads
from otonari.chat.schemas import MessageCreate, MessageResponse, ReadMarkUpdate
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification, NotificationCategory
from otonari.notifications.service import NotificationContent, mark_notifications_read, notify
from otonari.notifications.text import TextKey, truncate_preview
from otonari.realtime.service import emit_after_commit
from otonari.users.models import User

MESSAGE_NOTIFICATION_KIND = "message_received"
MESSAGE_PARENT_TYPE = "message"


async def insert_message(
    transaction: Transaction, thread: Thread, sender: User, **values: object
) -> MessageResponse | None:
    """Store the next message of the locked `thread`. Return None if `values["id"]` is already stored."""
    message = MessageResponse.model_validate(
        {
            "thread_id": thread.id,
            "sequence_number": thread.last_sequence_number + 1,
            "sender_id": sender.id,
            "sender_name": sender.display_name,
            "created_at": get_now(),
            **values,
        }
    )
    inserted_id = await transaction.scalar(
        insert(Message)
        .values(message.model_dump(by_alias=False, exclude={"sender_name"}))
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(Message.id)
    )
    if inserted_id is None:
        return None
    thread.last_sequence_number = message.sequence_number
    return message


async def update_thread_lists(
    transaction: Transaction, thread: Thread, message: MessageResponse
) -> list[UUID]:
    """Move `thread` to the top of its members' lists, and return their ids. Sending also marks it read."""
    latest_values = {
        "last_message_at": message.created_at,
        "last_received_sequence_number": message.sequence_number,
    }
    # A case thread gains a member when its officer changes or a colleague writes.
    if message.sequence_number == 1 or thread.kind == ThreadKind.CASE:
        row = {
            "thread_id": thread.id,
            "last_read_sequence_number": message.sequence_number - 1,
            **latest_values,
        }
        user_ids = {message.sender_id, *thread.participant_ids.values()}
        await transaction.execute(
            insert(ThreadMember).on_conflict_do_nothing(),
            [row | {"user_id": user_id} for user_id in user_ids],
        )
    read_mark = case(
        (ThreadMember.user_id == message.sender_id, message.sequence_number),
        else_=ThreadMember.last_read_sequence_number,
    )
    member_ids = await transaction.scalars(
        update(ThreadMember)
        .where(ThreadMember.thread_id == thread.id)
        .values(last_read_sequence_number=read_mark, **latest_values)
        .returning(ThreadMember.user_id),
        execution_options={"synchronize_session": False},
    )
    return list(member_ids)


def build_preview(message: MessageResponse) -> str | TextKey:
    if message.body:
        return truncate_preview(message.body)
    return TextKey(
        f"quickPhrases.{message.phrase_key}" if message.phrase_key else f"messageKinds.{message.kind}"
    )


async def publish_message(transaction: Transaction, thread: Thread, message: MessageResponse) -> None:
    member_ids = await update_thread_lists(transaction, thread, message)
    emit_after_commit(transaction, select_audience_ids(thread), "message:new", message)
    content = NotificationContent(
        MESSAGE_NOTIFICATION_KIND,
        NotificationCategory.MESSAGES,
        route="Thread",
        params={"threadId": thread.id},
        values={"preview": build_preview(message)},
        actor_id=message.sender_id,
        deduplication_key=str(thread.id),
        replaces_duplicate=True,
    )
    await notify(transaction, member_ids, content)


async def lock_open_thread(transaction: Transaction, user: User, thread_id: UUID) -> Thread:
    thread = await lock_record(transaction, select_visible_threads(user), thread_id)
    if thread.is_closed:
        raise ConflictError("thread_closed")
    return thread


async def get_retried_message(
    transaction: Transaction, user: User, thread: Thread, message_id: UUID
) -> MessageResponse:
    message = await transaction.scalar(
        select_visible_messages(user).where(
            Message.id == message_id, Message.thread_id == thread.id, Message.sender_id == user.id
        )
    )
    if message is None:
        raise ConflictError("duplicate_record", field="id")
    return MessageResponse.model_validate(message)


def check_message_content(body: MessageCreate) -> None:
    if not body.body and not body.phrase_key:
        raise InvalidValueError("value_required", field="body")
    if body.phrase_key and (
        body.body or f"quickPhrases.{body.phrase_key}" not in load_catalog(DEFAULT_LANGUAGE)
    ):
        raise InvalidValueError("bad_request", field="phrase_key")


async def send_message(transaction: Transaction, user: User, body: MessageCreate) -> MessageResponse:
    check_message_content(body)
    thread = await lock_open_thread(transaction, user, body.thread_id)
    kind = MessageKind.TEXT if body.body else MessageKind.PHRASE
    message = await insert_message(transaction, thread, user, kind=kind, **body.get_values("thread_id"))
    if message is None:
        return await get_retried_message(transaction, user, thread, body.id)
    await publish_message(transaction, thread, message)
    return message


async def send_photo(
    transaction: Transaction, user: User, thread_id: UUID, message_id: UUID, upload: UploadFile
) -> MessageResponse:
    thread = await lock_open_thread(transaction, user, thread_id)
    message = await insert_message(transaction, thread, user, id=message_id, kind=MessageKind.PHOTO)
    if message is None:
        return await get_retried_message(transaction, user, thread, message_id)
    attachment_body = AttachmentCreate(parent_type=MESSAGE_PARENT_TYPE, parent_id=message_id)
    message.attachment_id = (await create_attachment(transaction, user, attachment_body, upload)).id
    await transaction.execute(
        update(Message).where(Message.id == message_id).values(attachment_id=message.attachment_id)
    )
    await publish_message(transaction, thread, message)
    return message


async def mark_thread_read(transaction: Transaction, user: User, body: ReadMarkUpdate) -> None:
    thread = await get_record(transaction, select_visible_threads(user), body.thread_id)
    sequence_number = min(body.sequence_number, thread.last_sequence_number)
    last_received_sequence_number = await transaction.scalar(
        update(ThreadMember)
        .where(
            ThreadMember.thread_id == thread.id,
            ThreadMember.user_id == user.id,
            ThreadMember.last_read_sequence_number < sequence_number,
        )
        .values(last_read_sequence_number=sequence_number)
        .returning(ThreadMember.last_received_sequence_number)
    )
    if last_received_sequence_number is not None:
        payload = {"threadId": thread.id, "userId": user.id, "sequenceNumber": sequence_number}
        emit_after_commit(transaction, select_audience_ids(thread), "message:read", payload)
    if sequence_number == (last_received_sequence_number or thread.last_sequence_number):
        await mark_notifications_read(
            transaction,
            user,
            Notification.kind == MESSAGE_NOTIFICATION_KIND,
            Notification.deduplication_key == str(thread.id),
        )
