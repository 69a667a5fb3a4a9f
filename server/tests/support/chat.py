from uuid import UUID

from otonari.chat.schemas import MessageCreate
from otonari.chat.service import send_message
from otonari.core.runtime import open_transaction
from otonari.realtime.service import emit_to_users
from otonari.users.models import User
from tests.support.attachments import JPEG_BYTES


async def open_direct_thread(client, peer):
    return (await client.post_json("/threads", {"userId": peer.id}))["id"]


async def open_case_thread(worker):
    return (await worker.post_json("/threads", {"caseWorkerId": worker.id}))["id"]


async def create_message(runtime, sender, thread_id, body="Hello"):
    """Send a message without a socket."""
    async with open_transaction(runtime) as transaction:
        user = await transaction.get_one(User, UUID(sender.id))
        await send_message(transaction, user, MessageCreate(thread_id=thread_id, body=body))
    await runtime.wait_for_background_tasks()


async def list_message_bodies(client, thread_id, **params):
    return [message["body"] for message in await client.get_items(f"/threads/{thread_id}/messages", **params)]


def build_photo_request(thread_id, content=JPEG_BYTES, **params):
    return {
        "path": f"/threads/{thread_id}/photos",
        "params": params,
        "files": {"file": ("photo.jpg", content)},
    }


async def count_received_events(runtime, client, socket, event):
    """Count the queued `event`s, once a marker event shows that every earlier emit has arrived."""
    await runtime.wait_for_background_tasks()
    await emit_to_users(runtime, [UUID(client.id)], "marker", {})
    await socket.wait_for_event("marker")
    return socket.event_queues[event].qsize()
