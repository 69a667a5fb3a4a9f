from collections.abc import Collection
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import CompoundSelect, Select, select

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.core.runtime import Runtime, Transaction, open_transaction

UserIds = Collection[UUID] | Select[UUID] | CompoundSelect[UUID]


def select_session_ids(user_ids: UserIds) -> Select[UUID]:
    return select(AuthSession.id).where(AuthSession.user_id.in_(user_ids), AuthSession.expires_at > get_now())


async def emit_to_sessions(
    runtime: Runtime, session_ids: Collection[UUID], event: str, payload: object
) -> None:
    # python-socketio broadcasts to every client when the room list is empty.
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        await runtime.socket_server.emit(event, to_jsonable_python(payload), to=rooms)


async def emit_to_users(runtime: Runtime, user_ids: UserIds, event: str, payload: object) -> None:
    """Emit to the sessions that are valid now, so that a revoked token's socket receives nothing."""
    async with open_transaction(runtime) as transaction:
        session_ids = (await transaction.scalars(select_session_ids(user_ids))).all()
    await emit_to_sessions(runtime, session_ids, event, payload)


def emit_after_commit(transaction: Transaction, user_ids: UserIds, event: str, payload: object) -> None:
    transaction.register_after_commit(lambda: emit_to_users(transaction.runtime, user_ids, event, payload))


def emit_resource_changed(transaction: Transaction, user_ids: UserIds, *resources: str) -> None:
    """Make the users' apps refetch their queries of `resources`, such as "meetings"."""
    emit_after_commit(transaction, user_ids, "resource:changed", {"resources": resources})
