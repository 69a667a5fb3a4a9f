import asyncio
from uuid import uuid4

import pytest

from tests.support.attachments import PDF_BYTES, send_upload
from tests.support.chat import build_photo_request, count_received_events, create_message, list_message_bodies
from tests.support.clients import get_invalid_fields, parse_success


async def test_message_reaches_the_peer_as_it_was_acknowledged(connect_socket, staff, worker, thread_id):
    staff_socket, worker_socket = await connect_socket(staff), await connect_socket(worker)

    response = await worker_socket.call("message:send", {"threadId": thread_id, "body": "Xin chào <b>"})

    assert response["data"]["body"] == "Xin chào <b>"
    assert await staff_socket.wait_for_event("message:new") == response["data"]
    assert await staff.get_items(f"/threads/{thread_id}/messages") == [response["data"]]


async def test_retried_send_creates_one_message(runtime, connect_socket, staff, worker, thread_id):
    staff_socket, worker_socket = await connect_socket(staff), await connect_socket(worker)
    payload = {"id": str(uuid4()), "threadId": thread_id, "body": "Hello"}

    first, second = await asyncio.gather(*(worker_socket.call("message:send", payload) for _ in range(2)))

    assert first == second
    assert await list_message_bodies(staff, thread_id) == ["Hello"]
    assert await count_received_events(runtime, staff, staff_socket, "message:new") == 1


async def test_send_rejects_the_id_of_another_users_message(connect_socket, staff, worker, thread_id):
    payload = {"id": str(uuid4()), "threadId": thread_id, "body": "Hello"}
    await (await connect_socket(worker)).call("message:send", payload)

    response = await (await connect_socket(staff)).call("message:send", payload)

    assert response["error"]["code"] == "duplicate_record"


async def test_concurrent_sends_get_consecutive_sequence_numbers(runtime, staff, worker, thread_id):
    await asyncio.gather(*(create_message(runtime, sender, thread_id) for sender in [staff, worker] * 4))

    messages = await worker.get_items(f"/threads/{thread_id}/messages", after=0)

    assert [message["sequenceNumber"] for message in messages] == list(range(1, 9))


@pytest.mark.parametrize(
    ("params", "expected_bodies"),
    [({"after": 4}, ["5", "6"]), ({"before": 3}, ["2", "1"]), ({"limit": 2}, ["6", "5"])],
)
async def test_messages_are_listed_from_a_sequence_number(
    runtime, worker, thread_id, params, expected_bodies
):
    for body in "123456":
        await create_message(runtime, worker, thread_id, body)

    assert await list_message_bodies(worker, thread_id, **params) == expected_bodies


async def test_quick_phrase_is_pushed_in_the_recipients_language(
    runtime, connect_socket, staff, worker, thread_id
):
    await staff.patch_json("/me", {"language": "ja"})
    socket = await connect_socket(worker)

    await socket.call("message:send", {"threadId": thread_id, "phraseKey": "plans.late_10_minutes"})

    await runtime.wait_for_background_tasks()
    assert [push.body for push in runtime.gateways.push.list_pushes(staff.id)] == ["10分遅れます。"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({}, "body"),
        ({"body": "  "}, "body"),
        ({"body": "a" * 4001}, "body"),
        ({"body": "a\x00"}, "body"),
        ({"body": "\ud800"}, "body"),
        ({"phraseKey": "plans.unknown"}, "phraseKey"),
        ({"phraseKey": "plans.arrived", "body": "Hello"}, "phraseKey"),
        ({"body": "Hello", "kind": "access_reset"}, "kind"),
    ],
)
async def test_send_names_the_invalid_field(connect_socket, worker, thread_id, fields, expected_field):
    socket = await connect_socket(worker)

    response = await socket.call("message:send", {"threadId": thread_id} | fields)

    assert list(response["error"]["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize("event", ["join", "message:send", "message:read"])
@pytest.mark.parametrize("payload", [None, "text", [1], ("first", "second")])
async def test_malformed_payload_is_acknowledged_with_an_error(connect_socket, worker, event, payload):
    socket = await connect_socket(worker)

    response = await socket.call(event, payload, timeout=10)

    assert response["error"]["code"] == "validation_failed"


async def test_peer_can_download_a_photo(staff, worker, thread_id):
    await worker.post(**build_photo_request(thread_id))
    [message] = await staff.get_items(f"/threads/{thread_id}/messages")

    response = await staff.get(f"/attachments/{message['attachmentId']}/content")

    assert response.headers["content-type"] == "image/jpeg"


async def test_retried_photo_creates_one_message(worker, thread_id):
    request = build_photo_request(thread_id, id=str(uuid4()))
    await worker.post(**request)

    message = parse_success(await worker.post(**request))

    assert await worker.get_items(f"/threads/{thread_id}/messages") == [message]


async def test_rejected_photo_creates_no_message(worker, thread_id):
    response = await worker.post(**build_photo_request(thread_id, PDF_BYTES))

    assert get_invalid_fields(response) == ["file"]
    assert await list_message_bodies(worker, thread_id) == []


async def test_sent_photo_accepts_no_further_upload(worker, thread_id):
    message = parse_success(await worker.post(**build_photo_request(thread_id)))

    response = await send_upload(worker, "message", message["id"])

    assert response.status_code == 403
