from dataclasses import dataclass
from uuid import uuid4

from tests.support.clients import SocketClient
from tests.support.lessons import create_join_link


@dataclass
class Participant:
    """A socket in a room. The send methods return the acknowledgement."""

    socket: SocketClient
    id: str

    async def send_heartbeat(self, **media_state):
        return await self.socket.call("room:heartbeat", {"participantId": self.id} | media_state)

    async def list_participants(self):
        return (await self.send_heartbeat())["data"]["participants"]

    async def list_participant_ids(self):
        return [participant["id"] for participant in await self.list_participants()]

    async def send_offer(self, recipient):
        signal = {"recipientId": recipient.id, "connectionId": str(uuid4()), "type": "offer", "data": "v=0"}
        return await self.socket.call("room:signal", {"participantId": self.id} | signal)


async def join_room(socket, client, room):
    link = await create_join_link(client, room)
    acknowledgement = await socket.call("room:join", {"token": link["token"]})
    return Participant(socket, acknowledgement["data"]["participantId"])
