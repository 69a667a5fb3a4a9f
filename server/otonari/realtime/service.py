from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Select, bindparam, select

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.core.runtime import Runtime, Transaction
from otonari.users.queries import UserIds

RESOURCE_CHANGED_EVENT = "resource:changed"

# Statements on the path of every chat message are built once: building costs more than executing.
VALID_SESSION_IDS = select(AuthSession.id).where(AuthSession.expires_at > bindparam("now", callable_=get_now))


async def fetch_rows(
    runtime: Runtime, statement: Select[*tuple[Any, ...]], **parameters: object
) -> Sequence[Any]:
    """Run one query without the BEGIN and COMMIT round trips of a transaction."""
    async with runtime.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        return (await connection.execute(statement, parameters)).all()


async def emit_to_sessions(
    runtime: Runtime, session_ids: Collection[UUID], event: str, payload: object
) -> None:
    # python-socketio broadcasts to every client when the room list is empty.
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        await runtime.socket_server.emit(event, to_jsonable_python(payload), to=rooms)


async def emit_to_selected_sessions(
    runtime: Runtime, statement: Select[UUID], event: str, payload: object, **parameters: object
) -> None:
    """`statement` narrows VALID_SESSION_IDS, so that a revoked token's socket receives nothing."""
    sessions = await fetch_rows(runtime, statement, **parameters)
    await emit_to_sessions(runtime, [session.id for session in sessions], event, payload)


async def emit_to_users(runtime: Runtime, user_ids: UserIds, event: str, payload: object) -> None:
    statement = VALID_SESSION_IDS.where(AuthSession.user_id.in_(user_ids))
    await emit_to_selected_sessions(runtime, statement, event, payload)


def emit_after_commit(transaction: Transaction, user_ids: UserIds, event: str, payload: object) -> None:
    transaction.register_after_commit(lambda: emit_to_users(transaction.runtime, user_ids, event, payload))


def emit_resource_changed(transaction: Transaction, user_ids: UserIds, *resources: str) -> None:
    """Make the users' apps refetch their queries of `resources`, such as "meetings"."""
    emit_after_commit(transaction, user_ids, RESOURCE_CHANGED_EVENT, {"resources": resources})
