import pytest

from tests.support.chat import (
    build_photo_request,
    count_received_events,
    create_message,
    list_message_bodies,
    open_direct_thread,
)
from tests.support.clients import parse_success


async def end_pairing(client, pair_id):
    await client.patch_json(f"/buddy-pairs/{pair_id}", {"status": "ended"})


async def test_join_returns_the_thread(connect_socket, staff, worker, thread_id):
    response = await (await connect_socket(worker)).call("join", thread_id)

    assert response["data"]["peer"]["id"] == staff.id


async def test_joining_another_users_thread_is_rejected(factory, connect_socket, staff, thread_id):
    socket = await connect_socket(await factory.create_colleague(staff))

    assert (await socket.call("join", thread_id))["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("event", "fields"), [("message:send", {"body": "Hi"}), ("message:read", {"sequenceNumber": 1})]
)
async def test_staff_cannot_write_to_a_buddy_thread(connect_socket, staff, buddy_thread_id, event, fields):
    response = await (await connect_socket(staff)).call(event, {"threadId": buddy_thread_id} | fields)

    assert response["error"]["code"] == "not_found"


async def test_direct_message_does_not_reach_a_colleague(
    runtime, factory, connect_socket, staff, worker, thread_id
):
    colleague = await factory.create_colleague(staff)
    socket = await connect_socket(colleague)
    await socket.call("join", thread_id)

    await create_message(runtime, worker, thread_id)

    assert await count_received_events(runtime, colleague, socket, "message:new") == 0


async def test_colleague_cannot_download_a_direct_photo(factory, staff, worker, thread_id):
    message = parse_success(await worker.post(**build_photo_request(thread_id)))
    colleague = await factory.create_colleague(staff)

    assert (await colleague.get(f"/attachments/{message['attachmentId']}/content")).status_code == 404


async def test_colleague_reads_a_case_thread(runtime, factory, staff, worker, case_thread_id):
    await create_message(runtime, worker, case_thread_id)

    assert await list_message_bodies(await factory.create_colleague(staff), case_thread_id) == ["Hello"]


async def test_buddy_cannot_read_the_case_thread(supporter, pair_id, case_thread_id):
    assert (await supporter.get(f"/threads/{case_thread_id}/messages")).status_code == 404


async def test_worker_cannot_open_a_thread_with_a_non_contact(factory, staff, worker, supporter, admin):
    peers = [worker, supporter, admin, await factory.create_worker(staff), await factory.create_staff()]

    responses = [await worker.post("/threads", {"userId": peer.id}) for peer in peers]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("role", ["worker", "staff", "supporter", "admin"])
async def test_unpaired_supporter_has_no_contacts(supporter, worker, role):
    assert await supporter.get_items("/threads/contacts", role=role) == []


async def test_paired_supporter_writes_to_staff(runtime, staff, supporter, pair_id):
    thread_id = await open_direct_thread(supporter, staff)

    await create_message(runtime, supporter, thread_id)

    assert await list_message_bodies(staff, thread_id) == ["Hello"]


async def test_ending_a_pairing_stops_delivery_on_an_open_socket(
    runtime, connect_socket, staff, worker, supporter, pair_id, buddy_thread_id
):
    worker_socket, supporter_socket = await connect_socket(worker), await connect_socket(supporter)
    await supporter_socket.call("join", buddy_thread_id)
    await end_pairing(staff, pair_id)

    response = await worker_socket.call("message:send", {"threadId": buddy_thread_id, "body": "Hello"})

    assert response["error"]["code"] == "thread_closed"
    assert await count_received_events(runtime, supporter, supporter_socket, "message:new") == 0


async def test_supporter_cannot_read_the_thread_of_an_ended_pairing(
    runtime, worker, supporter, pair_id, buddy_thread_id
):
    await create_message(runtime, worker, buddy_thread_id)

    await end_pairing(worker, pair_id)

    assert await supporter.get_items("/threads") == []
    assert (await supporter.get(f"/threads/{buddy_thread_id}/messages")).status_code == 404


async def test_worker_keeps_the_history_of_an_ended_pairing(
    runtime, worker, supporter, pair_id, buddy_thread_id
):
    await create_message(runtime, supporter, buddy_thread_id)

    await end_pairing(worker, pair_id)

    assert await list_message_bodies(worker, buddy_thread_id) == ["Hello"]
