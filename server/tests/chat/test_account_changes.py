from tests.support.accounts import delete_account, reset_access
from tests.support.attachments import list_stored_files
from tests.support.chat import build_photo_request, create_message, list_message_bodies, open_case_thread
from tests.support.clients import parse_success


async def test_access_reset_is_announced_to_staff_and_buddy(factory, staff, worker, supporter, pair_id):
    await reset_access(factory, staff, worker)

    threads = [*await staff.get_items("/threads"), *await supporter.get_items("/threads")]

    assert [thread["lastMessage"]["kind"] for thread in threads] == ["access_reset", "access_reset"]


async def test_access_reset_hides_earlier_direct_messages(
    runtime, factory, staff, worker, supporter, buddy_thread_id
):
    await create_message(runtime, supporter, buddy_thread_id, "Private")

    client = await reset_access(factory, staff, worker)

    messages = await client.get_items(f"/threads/{buddy_thread_id}/messages", after=0)
    assert [message["kind"] for message in messages] == ["access_reset"]


async def test_access_reset_hides_earlier_notifications(
    runtime, factory, staff, worker, supporter, buddy_thread_id
):
    await create_message(runtime, supporter, buddy_thread_id, "Private")

    client = await reset_access(factory, staff, worker)

    assert await client.get_items("/notifications") == []


async def test_access_reset_hides_earlier_direct_photos(factory, staff, worker, buddy_thread_id):
    message = parse_success(await worker.post(**build_photo_request(buddy_thread_id)))

    client = await reset_access(factory, staff, worker)

    assert (await client.get(f"/attachments/{message['attachmentId']}/content")).status_code == 404


async def test_access_reset_hides_the_preview_of_a_closed_thread(
    runtime, factory, staff, worker, pair_id, buddy_thread_id
):
    await create_message(runtime, worker, buddy_thread_id, "Private")
    await staff.patch_json(f"/buddy-pairs/{pair_id}", {"status": "ended"})

    client = await reset_access(factory, staff, worker)

    assert (await client.get_json(f"/threads/{buddy_thread_id}"))["lastMessage"] is None


async def test_access_reset_keeps_the_case_thread_readable(runtime, factory, staff, worker, case_thread_id):
    await create_message(runtime, staff, case_thread_id, "Welcome")

    client = await reset_access(factory, staff, worker)

    assert "Welcome" in await list_message_bodies(client, case_thread_id)


async def test_account_deletion_removes_the_users_direct_messages(runtime, staff, worker, thread_id):
    await create_message(runtime, staff, thread_id, "From staff")
    await create_message(runtime, worker, thread_id, "From worker")

    await delete_account(worker)

    assert await list_message_bodies(staff, thread_id) == ["From staff"]
    assert "From worker" not in (await staff.get("/notifications")).text


async def test_account_deletion_removes_the_files_of_direct_photos(runtime, worker, thread_id):
    expected_files = list_stored_files(runtime)
    parse_success(await worker.post(**build_photo_request(thread_id)))

    await delete_account(worker)

    assert list_stored_files(runtime) == expected_files


async def test_account_deletion_closes_the_thread(runtime, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)

    await delete_account(worker)

    [thread] = await staff.get_items("/threads")
    assert (thread["peer"]["displayName"], thread["isClosed"], thread["unreadCount"]) == (
        "Deleted user",
        True,
        0,
    )


async def test_account_deletion_keeps_case_messages_without_the_name(runtime, staff, worker, case_thread_id):
    await create_message(runtime, worker, case_thread_id)

    await delete_account(worker)

    page = await staff.get_json(f"/threads/{case_thread_id}/messages")
    assert [(message["senderName"], message["body"]) for message in page["items"]] == [
        ("Deleted user", "Hello")
    ]
    assert page["historyVersion"] == 1


async def test_unread_case_thread_is_transferred_to_the_support_lead(runtime, factory, staff):
    assigned_staff = await factory.create_colleague(staff)
    worker = await factory.create_worker(assigned_staff)
    await create_message(runtime, worker, await open_case_thread(worker))

    await delete_account(assigned_staff)

    assert [thread["unreadCount"] for thread in await staff.get_items("/threads")] == [1]
