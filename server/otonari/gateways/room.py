import hmac
from base64 import b64encode
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from otonari.core.clock import get_now
from otonari.core.schemas import ResponseSchema
from otonari.settings import Settings

JOIN_LINK_LIFETIME = timedelta(hours=4)


class IceServer(ResponseSchema):
    urls: list[str]
    username: str
    credential: str


class JoinLink(ResponseSchema):
    ice_servers: list[IceServer]
    expires_at: datetime


class RoomGateway(Protocol):
    def create_join_link(self, room_id: UUID, user_id: UUID) -> JoinLink: ...


class SelfHostedRoomGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def create_join_link(self, room_id: UUID, user_id: UUID) -> JoinLink:
        expires_at = get_now() + JOIN_LINK_LIFETIME
        return JoinLink(ice_servers=self.build_ice_servers(user_id, expires_at), expires_at=expires_at)

    def build_ice_servers(self, user_id: UUID, expires_at: datetime) -> list[IceServer]:
        """Credentials in the format of coturn's use-auth-secret option."""
        if not self.settings.turn_urls or not self.settings.turn_secret:
            return []
        username = f"{int(expires_at.timestamp())}:{user_id}"
        signature = hmac.digest(self.settings.turn_secret.encode(), username.encode(), "sha1")
        urls = self.settings.turn_urls.split()
        return [IceServer(urls=urls, username=username, credential=b64encode(signature).decode())]
