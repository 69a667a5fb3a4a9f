import hmac
from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic import Field

from otonari.core.schemas import ResponseSchema
from otonari.settings import Settings


@dataclass(frozen=True)
class RoomGrant:
    """One user's time-limited permission to enter one room. `token` is its signed form."""

    user_id: UUID
    token: str
    expires_at: datetime
    has_video_attachment: bool


class IceServer(ResponseSchema):
    urls: list[str]
    username: str
    credential: str


class JoinLink(ResponseSchema):
    token: str = Field(description="The payload of the socket event room:join.")
    expires_at: datetime
    stream_url: str | None = Field(description="Relative to the API's address. Needs no bearer token.")
    ice_servers: list[IceServer]


class RoomGateway(Protocol):
    def create_join_link(self, grant: RoomGrant) -> JoinLink: ...


class SelfHostedRoomGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def create_join_link(self, grant: RoomGrant) -> JoinLink:
        return JoinLink(
            token=grant.token,
            expires_at=grant.expires_at,
            stream_url=f"/rooms/stream?token={grant.token}" if grant.has_video_attachment else None,
            ice_servers=self.build_ice_servers(grant),
        )

    def build_ice_servers(self, grant: RoomGrant) -> list[IceServer]:
        """Credentials in the format of coturn's use-auth-secret option."""
        if not self.settings.turn_urls or not self.settings.turn_secret:
            return []
        username = f"{int(grant.expires_at.timestamp())}:{grant.user_id}"
        signature = hmac.digest(self.settings.turn_secret.encode(), username.encode(), "sha1")
        urls = self.settings.turn_urls.split()
        return [IceServer(urls=urls, username=username, credential=b64encode(signature).decode())]
