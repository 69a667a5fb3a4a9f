from uuid import uuid4

import httpx
import pytest
from socketio.exceptions import ConnectionError as HandshakeError

from tests.support.calls import join_room
from tests.support.chat import list_message_bodies, open_case_thread
from tests.support.clients import ApiClient
from tests.support.lessons import create_open_lesson
from tests.support.waiting import wait_until


@pytest.fixture
async def thread_id(worker):
    return await open_case_thread(worker)


async def send_message(socket, thread_id, body):
    payload = {"id": str(uuid4()), "threadId": thread_id, "body": body}
    return (await socket.call("message:send", payload))["data"]


async def sign_out(client, server):
    async with httpx.AsyncClient(base_url=server.url, timeout=60) as http_client:
        await ApiClient(http_client, client.token).post_json("/auth/logout")


async def test_message_reaches_a_socket_on_the_other_process(sockets, thread_id):
    staff_socket, worker_socket = sockets

    message = await send_message(staff_socket, thread_id, "Hello")

    assert await worker_socket.wait_for_event("message:new") == message


async def test_call_signal_reaches_a_participant_on_the_other_process(sockets, staff, worker):
    lesson = await create_open_lesson(staff, worker)
    teacher = await join_room(sockets[0], staff, lesson)
    student = await join_room(sockets[1], worker, lesson)

    await student.send_offer(teacher)

    assert (await teacher.socket.wait_for_event("room:signal"))["participantId"] == student.id


async def test_revoking_a_session_closes_its_socket_on_the_other_process(cluster, sockets, worker):
    _, worker_socket = sockets

    await sign_out(worker, cluster.servers[0])

    assert await worker_socket.wait_for_event("disconnect") == "server disconnect"


async def test_message_sent_while_redis_is_down_reaches_sockets_on_the_same_process(
    cluster, sockets, thread_id
):
    staff_socket, _ = sockets
    cluster.redis.stop()

    message = await send_message(staff_socket, thread_id, "During the outage")

    assert await staff_socket.wait_for_event("message:new") == message


async def test_recipient_reconnects_and_catches_up_after_a_redis_outage(cluster, sockets, worker, thread_id):
    staff_socket, worker_socket = sockets
    cluster.redis.stop()
    await send_message(staff_socket, thread_id, "First")
    await send_message(staff_socket, thread_id, "Second")

    cluster.redis.start()
    await worker_socket.wait_for_event("disconnect")
    await cluster.connect_socket(worker, 1)

    assert await list_message_bodies(worker, thread_id, after=0) == ["First", "Second"]


async def test_delivery_between_processes_resumes_after_a_redis_outage(
    cluster, sockets, staff, worker, thread_id
):
    cluster.redis.stop()
    cluster.redis.start()
    await wait_until(lambda: not any(socket.connected for socket in sockets))
    worker_socket = await cluster.connect_socket(worker, 1)

    message = await send_message(await cluster.connect_socket(staff, 0), thread_id, "After the outage")

    assert await worker_socket.wait_for_event("message:new") == message


async def test_session_revoked_while_redis_is_down_is_disconnected_after_recovery(cluster, sockets, worker):
    _, worker_socket = sockets
    cluster.redis.stop()
    await sign_out(worker, cluster.servers[0])

    cluster.redis.start()
    await worker_socket.wait_for_event("disconnect")

    with pytest.raises(HandshakeError):
        await cluster.connect_socket(worker, 1)
