from sqlalchemy import event

from tests.support.chat import create_message, open_case_thread, open_direct_thread


async def get_unread_count(client):
    return (await client.get_json("/threads/unread-counts"))["messageCount"]


async def count_list_statements(runtime, client):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    await client.get_items("/threads")
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    return len([statement for statement in statements if statement.startswith("SELECT")])


async def test_both_users_open_the_same_thread(staff, worker, thread_id):
    assert await open_direct_thread(staff, worker) == thread_id


async def test_thread_list_is_ordered_by_latest_message(runtime, staff, worker, thread_id, case_thread_id):
    await create_message(runtime, worker, thread_id, "First")
    await create_message(runtime, worker, case_thread_id, "Second")
    await create_message(runtime, worker, thread_id, "Third")

    threads = await staff.get_items("/threads")

    summaries = [(thread["lastMessage"]["body"], thread["unreadCount"]) for thread in threads]
    assert summaries == [("Third", 2), ("Second", 1)]


async def test_thread_list_uses_a_constant_number_of_statements(runtime, factory, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)
    expected_count = await count_list_statements(runtime, staff)
    for _ in range(4):
        await create_message(runtime, staff, await open_case_thread(await factory.create_worker(staff)))

    assert await count_list_statements(runtime, staff) == expected_count


async def test_own_messages_are_not_unread(runtime, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)

    assert (await get_unread_count(worker), await get_unread_count(staff)) == (0, 1)


async def test_read_mark_reaches_the_sender(runtime, connect_socket, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)
    staff_socket, worker_socket = await connect_socket(staff), await connect_socket(worker)

    await staff_socket.call("message:read", {"threadId": thread_id, "sequenceNumber": 1})

    assert (await worker_socket.wait_for_event("message:read"))["userId"] == staff.id
    assert (await worker.get_json(f"/threads/{thread_id}"))["peerReadSequenceNumber"] == 1


async def test_reading_a_thread_reads_its_notification(runtime, connect_socket, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)

    await (await connect_socket(staff)).call("message:read", {"threadId": thread_id, "sequenceNumber": 1})

    assert await staff.get_json("/notifications/unread-count") == {"unreadCount": 0}


async def test_read_mark_never_decreases(runtime, connect_socket, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)
    socket = await connect_socket(staff)
    await socket.call("message:read", {"threadId": thread_id, "sequenceNumber": 1})

    await socket.call("message:read", {"threadId": thread_id, "sequenceNumber": 0})

    assert await get_unread_count(staff) == 0


async def test_read_mark_does_not_cover_future_messages(runtime, connect_socket, staff, worker, thread_id):
    await create_message(runtime, worker, thread_id)
    await (await connect_socket(staff)).call("message:read", {"threadId": thread_id, "sequenceNumber": 99})

    await create_message(runtime, worker, thread_id)

    assert await get_unread_count(staff) == 1


async def test_case_message_is_not_unread_for_unassigned_staff(
    runtime, factory, staff, worker, case_thread_id
):
    colleague = await factory.create_colleague(staff)

    await create_message(runtime, worker, case_thread_id)

    assert await get_unread_count(colleague) == 0


async def test_colleague_who_wrote_in_a_case_thread_receives_the_reply(
    runtime, factory, staff, worker, case_thread_id
):
    colleague = await factory.create_colleague(staff)
    await create_message(runtime, worker, case_thread_id)
    await create_message(runtime, colleague, case_thread_id)

    await create_message(runtime, worker, case_thread_id)

    assert await get_unread_count(colleague) == 1


async def test_contact_search_ignores_diacritics(factory, staff, worker):
    await factory.create_worker(staff, displayName="Nguyễn Thị Lan")

    contacts = await staff.get_items("/threads/contacts", role="worker", search="nguyen")

    assert [contact["displayName"] for contact in contacts] == ["Nguyễn Thị Lan"]
