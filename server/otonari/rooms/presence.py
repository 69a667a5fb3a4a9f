"""Room presence, and the relay of WebRTC signals between participants."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.core.errors import ForbiddenError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes
from otonari.lessons.enrollments import record_attendance
from otonari.lessons.models import Lesson
from otonari.realtime.service import emit_after_commit
from otonari.rooms.models import RoomParticipant
from otonari.rooms.schemas import HeartbeatEvent, JoinEvent, ParticipantEvent, PresenceResponse, SignalEvent
from otonari.rooms.service import get_open_room, get_room
from otonari.rooms.tokens import decode_join_token
from otonari.users.models import User

# The app sends a heartbeat every 5 seconds.
HEARTBEAT_TIMEOUT = timedelta(seconds=20)


def emit_room_changed(transaction: Transaction, room_id: UUID) -> None:
    user_ids = select(RoomParticipant.user_id).where(RoomParticipant.room_id == room_id)
    emit_after_commit(transaction, user_ids, "room:changed", {"roomId": room_id})


async def remove_participants(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    statement = delete(RoomParticipant).where(*conditions).returning(RoomParticipant.room_id)
    for room_id in await transaction.scalars(statement):
        emit_room_changed(transaction, room_id)


async def get_own_participant(
    transaction: Transaction, session: AuthSession, participant_id: UUID
) -> RoomParticipant:
    """Every event checks access again, so that a lost enrollment or assignment ends the call."""
    statement = select(RoomParticipant).filter_by(id=participant_id, session_id=session.id)
    # FOR KEY SHARE delays a concurrent deletion, but not the participant's other events.
    participant = await transaction.scalar(
        statement.with_for_update(of=RoomParticipant, read=True, key_share=True)
    )
    if participant is None:
        raise ForbiddenError("not_in_room")
    await get_room(transaction, session.user, participant.room_id)
    return participant


async def build_presence(transaction: Transaction, participant: RoomParticipant) -> PresenceResponse:
    participants = await transaction.scalars(
        select(RoomParticipant)
        .where(
            RoomParticipant.room_id == participant.room_id,
            RoomParticipant.last_heartbeat_at > get_now() - HEARTBEAT_TIMEOUT,
        )
        .order_by(RoomParticipant.created_at, RoomParticipant.id)
    )
    return PresenceResponse(participant_id=participant.id, participants=participants.all())


async def join_room(transaction: Transaction, session: AuthSession, event: JoinEvent) -> PresenceResponse:
    user_id, room_id = decode_join_token(transaction.runtime.settings, event.token)
    if user_id != session.user_id:
        raise ForbiddenError("join_link_invalid")
    # The lock serialises joins from two devices of one user.
    user = await lock_record(transaction, select(User), user_id)
    room = await get_open_room(transaction, user, room_id)
    await remove_participants(transaction, RoomParticipant.user_id == user_id)
    participant = RoomParticipant(
        **event.get_values("token"), room_id=room_id, user_id=user_id, session_id=session.id
    )
    transaction.add(participant)
    if isinstance(room, Lesson):
        await record_attendance(transaction, user, room)
    emit_room_changed(transaction, room_id)
    return await build_presence(transaction, participant)


async def record_heartbeat(
    transaction: Transaction, session: AuthSession, event: HeartbeatEvent
) -> PresenceResponse:
    participant = await get_own_participant(transaction, session, event.participant_id)
    had_timed_out = participant.last_heartbeat_at <= get_now() - HEARTBEAT_TIMEOUT
    participant.last_heartbeat_at = get_now()
    if apply_changes(participant, event.get_values("participant_id")) or had_timed_out:
        emit_room_changed(transaction, participant.room_id)
    return await build_presence(transaction, participant)


async def relay_signal(transaction: Transaction, session: AuthSession, event: SignalEvent) -> None:
    sender = await get_own_participant(transaction, session, event.participant_id)
    recipient = await get_record(
        transaction, select(RoomParticipant).filter_by(room_id=sender.room_id), event.recipient_id
    )
    # Emitted before the acknowledgement, so a signal sent after that acknowledgement arrives after it.
    await transaction.runtime.socket_server.emit(
        "room:signal", event.model_dump(mode="json"), to=str(recipient.session_id)
    )


async def leave_room(transaction: Transaction, session: AuthSession, event: ParticipantEvent) -> None:
    await remove_participants(
        transaction, RoomParticipant.id == event.participant_id, RoomParticipant.session_id == session.id
    )
