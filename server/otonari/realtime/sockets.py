"""The Socket.IO handshake. Each socket joins one room, named by its AuthSession id."""

from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRejectedError
from sqlalchemy import update

from otonari.auth.models import AuthSession
from otonari.auth.sessions import authenticate_token
from otonari.core.errors import UnauthorizedError
from otonari.core.runtime import Runtime, open_transaction


def register_socket_handlers(runtime: Runtime) -> None:
    server = runtime.socket_server

    async def handle_connect(socket_id: str, environ: dict[str, Any], auth: object = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with open_transaction(runtime) as transaction:
                session = await authenticate_token(transaction, token)
                session.socket_id = socket_id
        except UnauthorizedError as error:
            raise HandshakeRejectedError(error.body.code) from error
        await server.save_session(socket_id, {"token": token, "session_id": session.id})
        await server.enter_room(socket_id, str(session.id))

    async def handle_disconnect(socket_id: str, reason: str) -> None:
        session_id = (await server.get_session(socket_id))["session_id"]
        async with open_transaction(runtime) as transaction:
            await transaction.execute(
                update(AuthSession)
                .where(AuthSession.id == session_id, AuthSession.socket_id == socket_id)
                .values(socket_id=None)
            )

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
