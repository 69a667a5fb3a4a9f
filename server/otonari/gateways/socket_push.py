from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from otonari.core.runtime import Runtime, open_transaction
from otonari.gateways.push import DeviceToken
from otonari.notifications.models import PushToken
from otonari.realtime.service import emit_to_sessions


class SocketPushGateway:
    """Emits `push` to the user's registered devices, where the app raises a local notification."""

    def attach(self, runtime: Runtime) -> None:
        self.runtime = runtime

    async def register(self, token: DeviceToken) -> None:
        async with open_transaction(self.runtime) as transaction:
            await transaction.execute(
                insert(PushToken)
                .values(session_id=token.session_id, token=token.value)
                .on_conflict_do_update(index_elements=["session_id"], set_={"token": token.value})
            )

    async def send(
        self, user_id: UUID, title: str, body: str, *, data: dict[str, Any], tokens: Sequence[DeviceToken]
    ) -> None:
        payload = {"title": title, "body": body, "data": data}
        await emit_to_sessions(self.runtime, [token.session_id for token in tokens], "push", payload)
