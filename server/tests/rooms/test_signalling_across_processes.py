import pytest

from tests.support.calls import join_room
from tests.support.clients import SocketClient
from tests.support.cluster import requires_redis, run_server_pair

# The first connection waits for its server process to start.
CONNECT_TIMEOUT_SECONDS = 60


@pytest.fixture
async def sockets(database_url, staff, worker):
    """The sockets of `staff` and `worker`, each connected to its own server process."""
    socket_clients = [SocketClient(), SocketClient()]
    with run_server_pair(database_url) as urls:
        for socket_client, url, user in zip(socket_clients, urls, (staff, worker), strict=True):
            socket_client.eio.request_timeout = CONNECT_TIMEOUT_SECONDS
            await socket_client.connect(
                url,
                auth={"token": user.token},
                transports=["websocket"],
                wait_timeout=CONNECT_TIMEOUT_SECONDS,
            )
        yield socket_clients
        for socket_client in socket_clients:
            await socket_client.disconnect()


@requires_redis
async def test_signal_reaches_a_participant_on_another_server_process(sockets, staff, worker, lesson):
    teacher = await join_room(sockets[0], staff, lesson)
    student = await join_room(sockets[1], worker, lesson)

    await student.send_offer(teacher)

    assert (await teacher.socket.wait_for_event("room:signal"))["participantId"] == student.id
