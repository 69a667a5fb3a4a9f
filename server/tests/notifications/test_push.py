from unittest.mock import AsyncMock

from tests.support.chat import count_received_events
from tests.support.notifications import get_unread_count, send_notification


async def test_registered_device_receives_a_push_that_names_the_record(runtime, connect_socket, staff):
    socket = await connect_socket(staff)
    await staff.post_json("/push-tokens", {"token": "device"})

    await send_notification(runtime, staff)

    data = (await socket.wait_for_event("push"))["data"]
    assert (data["route"], data["params"]) == ("WorkerCase", {"workerId": staff.id, "tab": "meetings"})


async def test_device_without_permission_receives_only_the_badge_event(runtime, connect_socket, staff):
    socket = await connect_socket(staff)

    await send_notification(runtime, staff)

    assert await count_received_events(runtime, staff, socket, "notify") == 1
    assert await count_received_events(runtime, staff, socket, "push") == 0


async def test_muted_category_is_stored_but_not_pushed(runtime, staff):
    await staff.patch_json("/notification-settings", {"mutedCategories": ["meetings"]})

    await send_notification(runtime, staff)

    assert runtime.gateways.push.list_pushes(staff.id) == []
    assert await get_unread_count(staff) == 1


async def test_signed_out_device_receives_no_notification(runtime, factory, connect_socket, staff):
    other_device = await factory.sign_in(staff.id)
    socket, other_socket = await connect_socket(staff), await connect_socket(other_device)
    await staff.post_json("/push-tokens", {"token": "device"})
    await staff.post_json("/auth/logout")

    await send_notification(runtime, staff)

    await other_socket.wait_for_event("notify")
    await socket.wait_for_event("disconnect")
    assert socket.event_queues["notify"].empty()
    assert socket.event_queues["push"].empty()


async def test_failing_gateway_stops_neither_the_action_nor_any_badge(
    monkeypatch, runtime, factory, connect_socket, staff
):
    workers = [await factory.create_worker(staff) for _ in range(2)]
    sockets = [await connect_socket(worker) for worker in workers]
    monkeypatch.setattr(runtime.gateways.push, "send", AsyncMock(side_effect=ConnectionError))

    await staff.post_json("/announcements", {"audience": "all", "body": "Typhoon"})

    assert [(await socket.wait_for_event("notify"))["body"] for socket in sockets] == ["Typhoon", "Typhoon"]
    assert [await get_unread_count(worker) for worker in workers] == [1, 1]
