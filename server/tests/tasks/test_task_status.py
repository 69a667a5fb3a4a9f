import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_time
from tests.support.records import create_task


@pytest.fixture
async def task_path(staff, worker):
    return f"/tasks/{(await create_task(staff, worker.id))['id']}"


async def test_worker_confirms_own_task(worker, task_path):
    task = await worker.patch_json(task_path, {"status": "confirmed"})

    assert task["status"] == "confirmed"


@pytest.mark.parametrize("body", [{"status": "done"}, {"status": "confirmed", "notes": "Changed"}])
async def test_worker_cannot_make_any_other_change(worker, task_path, body):
    response = await worker.patch(task_path, body)

    assert get_rejection(response) == (403, "worker_can_only_confirm")


async def test_done_task_names_who_closed_it(staff, task_path):
    task = await staff.patch_json(task_path, {"status": "done"})

    assert task["closedByName"] == staff.user["displayName"]


async def test_late_confirmation_does_not_undo_done(staff, worker, task_path):
    await staff.patch_json(task_path, {"status": "done"})

    response = await worker.patch(task_path, {"status": "confirmed"})

    assert get_rejection(response) == (409, "task_already_closed")


async def test_rescheduling_resets_the_confirmation(staff, worker, task_path):
    await worker.patch_json(task_path, {"status": "confirmed"})

    task = await staff.patch_json(task_path, {"scheduledAt": format_relative_time(days=5)})

    assert task["status"] == "planned"


async def test_completing_a_departure_requires_the_security_gate(staff, worker):
    task = await create_task(
        staff, worker.id, category="transport", transportDirection="departure", place="Kansai Airport"
    )

    response = await staff.patch(f"/tasks/{task['id']}", {"status": "done"})

    assert get_invalid_fields(response) == ["securityGateConfirmed"]


async def test_status_change_reaches_the_worker_socket(staff, worker, task_path, connect_socket):
    worker_socket = await connect_socket(worker)

    task = await staff.patch_json(task_path, {"status": "done"})

    event = await worker_socket.wait_for_event("task:updated")
    assert event == {"id": task["id"], "workerId": worker.id, "status": "done"}
