"""Payloads and acknowledgements of the room:* socket events."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from otonari.core.schemas import DisplayName, RequestSchema, ResponseSchema

JoinToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.-]+$", max_length=1000)]


class MediaState(RequestSchema):
    is_microphone_on: bool = True
    is_camera_on: bool = True


class ParticipantEvent(RequestSchema):
    participant_id: UUID


class JoinEvent(MediaState):
    token: JoinToken


class HeartbeatEvent(ParticipantEvent, MediaState):
    pass


class SignalEvent(ParticipantEvent):
    recipient_id: UUID
    # Distinguishes a pair's current connection attempt from earlier ones.
    connection_id: UUID
    type: Literal["offer", "answer", "candidate"]
    # An SDP description, or an ICE candidate as JSON. The server does not interpret it.
    data: str = Field(max_length=50_000)


class ParticipantResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName
    is_microphone_on: bool
    is_camera_on: bool


class PresenceResponse(ResponseSchema):
    participant_id: UUID
    # In order of joining, the caller included.
    participants: list[ParticipantResponse]
