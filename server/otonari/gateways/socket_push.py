from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from otonari.auth.models import AuthSession
from otonari.core.runtime import Runtime, open_transaction
from otonari.gateways.push import DeviceToken
from otonari.notifications.models import PushToken
from otonari.realtime.service import VALID_SESSION_IDS, emit_to_sessions, fetch_rows

REGISTERED_SESSION_IDS = VALID_SESSION_IDS.join(PushToken).where(AuthSession.user_id == bindparam("user_id"))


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

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, Any]) -> None:
        sessions = await fetch_rows(self.runtime, REGISTERED_SESSION_IDS, user_id=user_id)
        payload = {"title": title, "body": body, "data": data}
        await emit_to_sessions(self.runtime, [session.id for session in sessions], "push", payload)
