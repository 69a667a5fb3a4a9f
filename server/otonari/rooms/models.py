from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.clock import get_now
from otonari.core.orm import Record
from otonari.users.models import map_display_name


class RoomParticipant(Record):
    """One device in a call. Presence is stored here so that every server process sees the same room."""

    __tablename__ = "room_participants"

    # The video_room_id of a task or a lesson.
    room_id: Mapped[UUID] = mapped_column(index=True)
    # Unique: joining replaces the user's earlier row, so rows of crashed apps do not accumulate.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True)
    last_heartbeat_at: Mapped[datetime] = mapped_column(default=get_now)
    is_microphone_on: Mapped[bool]
    is_camera_on: Mapped[bool]

    display_name: Mapped[str] = map_display_name(user_id)
