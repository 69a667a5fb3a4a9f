"""Access to rooms. A room is the task or lesson that has its id as `video_room_id`."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from otonari.attachments.models import Attachment, FileKind
from otonari.attachments.queries import select_visible_attachments
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, NotFoundError
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.gateways.room import JoinLink, RoomGrant
from otonari.lessons.models import Lesson, LessonStatus
from otonari.lessons.queries import build_membership_condition, select_visible_lessons
from otonari.rooms.tokens import decode_join_token, encode_join_token
from otonari.tasks.models import OPEN_TASK_STATUSES, SupportTask, TaskStatus
from otonari.tasks.queries import select_visible_tasks
from otonari.users.models import User

JOIN_LINK_LIFETIME = timedelta(hours=2)

Room = SupportTask | Lesson


async def get_room(transaction: Transaction, user: User, room_id: UUID) -> Room:
    """Raise 404 unless `user` is a member of the room and it is not cancelled."""
    lessons = select_visible_lessons(user).where(
        Lesson.video_room_id == room_id,
        Lesson.status != LessonStatus.CANCELLED,
        build_membership_condition(user),
    )
    tasks = select_visible_tasks(user).where(
        SupportTask.video_room_id == room_id, SupportTask.status != TaskStatus.CANCELLED
    )
    if lesson := await transaction.scalar(lessons):
        return lesson
    if task := await transaction.scalar(tasks):
        return task
    raise NotFoundError("room_not_found")


def is_room_open(room: Room) -> bool:
    if isinstance(room, Lesson):
        return room.opens_at <= get_now() < room.ends_at
    return room.status in OPEN_TASK_STATUSES


async def get_open_room(transaction: Transaction, user: User, room_id: UUID) -> Room:
    room = await get_room(transaction, user, room_id)
    if not is_room_open(room):
        raise ConflictError("room_closed")
    return room


async def find_latest_video(transaction: Transaction, user: User, room: Room) -> Attachment | None:
    parent_type = "lesson" if isinstance(room, Lesson) else "task"
    videos = select_visible_attachments(user, parent_type, room.id).where(Attachment.kind == FileKind.VIDEO)
    return await transaction.scalar(videos.order_by(Attachment.created_at.desc()).limit(1))


async def create_join_link(transaction: Transaction, user: User, room_id: UUID) -> JoinLink:
    room = await get_open_room(transaction, user, room_id)
    expires_at = get_now() + JOIN_LINK_LIFETIME
    grant = RoomGrant(
        user_id=user.id,
        token=encode_join_token(transaction.runtime.settings, user.id, room_id, expires_at),
        expires_at=expires_at,
        has_video_attachment=await find_latest_video(transaction, user, room) is not None,
    )
    return transaction.runtime.gateways.room.create_join_link(grant)


async def get_stream_attachment(transaction: Transaction, token: str) -> Attachment:
    """The token only identifies the user and the room. Access is checked on each request."""
    user_id, room_id = decode_join_token(transaction.runtime.settings, token)
    user = await get_record(transaction, select(User).where(User.is_active), user_id)
    attachment = await find_latest_video(transaction, user, await get_room(transaction, user, room_id))
    if attachment is None:
        raise NotFoundError("not_found")
    return attachment
