from uuid import UUID

from pydantic import RootModel

from otonari.auth.models import AuthSession
from otonari.chat import service
from otonari.chat.schemas import MessageCreate, MessageResponse, ReadMarkUpdate, ThreadResponse
from otonari.chat.summaries import describe_thread
from otonari.core.runtime import Runtime, Transaction
from otonari.realtime.handlers import register_event_handler


async def handle_join(
    transaction: Transaction, session: AuthSession, thread_id: RootModel[UUID]
) -> ThreadResponse:
    """Check access and return the thread. No room is entered: each emit looks up its own recipients."""
    return await describe_thread(transaction, session.user, thread_id.root)


async def handle_send(transaction: Transaction, session: AuthSession, body: MessageCreate) -> MessageResponse:
    return await service.send_message(transaction, session.user, body)


async def handle_read(transaction: Transaction, session: AuthSession, body: ReadMarkUpdate) -> None:
    await service.mark_thread_read(transaction, session.user, body)


def register_socket_handlers(runtime: Runtime) -> None:
    register_event_handler(runtime, "join", RootModel[UUID], handle_join)
    register_event_handler(runtime, "message:send", MessageCreate, handle_send)
    register_event_handler(runtime, "message:read", ReadMarkUpdate, handle_read)
