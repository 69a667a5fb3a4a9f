from uuid import UUID

from sqlalchemy import update
from starlette.datastructures import UploadFile

from otonari.attachments.schemas import AttachmentCreate
from otonari.attachments.service import create_attachment
from otonari.cases.events import emit_to_case
from otonari.chat.models import Message, MessageKind, Thread, ThreadKind, ThreadMember
from otonari.chat.queries import select_visible_messages, select_visible_threads
from otonari.chat.schemas import MessageCreate, MessageResponse, ReadMarkUpdate
from otonari.chat.statements import build_message_parameters, get_member_upsert, get_message_insert
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification, NotificationCategory
from otonari.notifications.service import NotificationContent, mark_notifications_read, notify
from otonari.notifications.text import TextKey, truncate_preview
from otonari.realtime.service import emit_after_commit
from otonari.users.models import Role, User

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
    is_inserted = await transaction.scalar(get_message_insert(), build_message_parameters(message))
    return message if is_inserted else None


def build_preview(message: MessageResponse) -> str | TextKey:
    if message.body:
        return truncate_preview(message.body)
    return TextKey(
        f"quickPhrases.{message.phrase_key}" if message.phrase_key else f"messageKinds.{message.kind}"
    )


def emit_to_readers(transaction: Transaction, thread: Thread, event: str, payload: object) -> None:
    if thread.kind == ThreadKind.CASE:
        emit_to_case(transaction, thread.org_id, thread.participant_ids[Role.WORKER], event, payload)
    else:
        reader_ids = [
            user_id
            for role, user_id in thread.participant_ids.items()
            if role != Role.SUPPORTER or thread.has_active_pairing
        ]
        emit_after_commit(transaction, reader_ids, event, payload)


async def publish_message(transaction: Transaction, thread: Thread, message: MessageResponse) -> None:
    user_ids = [message.sender_id, *thread.participant_ids.values()]
    parameters = build_message_parameters(message) | {"user_ids": user_ids}
    member_ids = (await transaction.scalars(get_member_upsert(), parameters)).all()
    emit_to_readers(transaction, thread, "message:new", message)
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
        emit_to_readers(transaction, thread, "message:read", payload)
    if sequence_number == (last_received_sequence_number or thread.last_sequence_number):
        await mark_notifications_read(
            transaction,
            user,
            Notification.kind == MESSAGE_NOTIFICATION_KIND,
            Notification.deduplication_key == str(thread.id),
        )
