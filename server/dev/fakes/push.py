from collections.abc import Sequence
from typing import Any
from uuid import UUID

from otonari.core.schemas import ResponseSchema
from otonari.gateways.push import DeviceToken
from otonari.gateways.socket_push import SocketPushGateway


class SentPush(ResponseSchema):
    user_id: UUID
    title: str
    body: str
    data: dict[str, Any]


class FakePushGateway(SocketPushGateway):
    """Records every send in memory. It also delivers, so that the preview shows the notification."""

    def __init__(self) -> None:
        self.sent_pushes: list[SentPush] = []

    async def send(
        self, user_id: UUID, title: str, body: str, *, data: dict[str, Any], tokens: Sequence[DeviceToken]
    ) -> None:
        self.sent_pushes.append(SentPush(user_id=user_id, title=title, body=body, data=data))
        await super().send(user_id, title, body, data=data, tokens=tokens)

    def list_pushes(self, user_id: str | None = None) -> list[SentPush]:
        """Return the notifications sent to `user_id`, or all of them, newest first."""
        return [push for push in reversed(self.sent_pushes) if user_id in (None, str(push.user_id))]
