import pytest

from tests.support.clients import get_invalid_fields
from tests.support.notifications import list_notifications
from tests.support.records import build_task_body, create_task


@pytest.fixture
async def task(staff, worker, supporter, pair_path):
    return await create_task(staff, worker.id, assigneeId=supporter.id)


async def test_buddy_reads_only_the_tasks_assigned_to_them(staff, worker, supporter, task):
    await create_task(staff, worker.id)

    assert await supporter.get_items("/tasks") == [task]


async def test_unpaired_supporter_cannot_be_assigned(staff, worker, supporter):
    response = await staff.post("/tasks", build_task_body(worker.id, assigneeId=supporter.id))

    assert get_invalid_fields(response) == ["assigneeId"]


async def test_assigning_an_existing_task_notifies_the_buddy(staff, worker, supporter, pair_path):
    task = await create_task(staff, worker.id)

    await staff.patch_json(f"/tasks/{task['id']}", {"assigneeId": supporter.id})

    assert len(await list_notifications(supporter, "task_created")) == 1


async def test_ending_the_pair_hides_a_done_task(staff, supporter, pair_path, task):
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    await staff.patch_json(pair_path, {"status": "ended"})

    assert await supporter.get_items("/tasks") == []


async def test_ending_the_pair_unassigns_an_open_task(staff, pair_path, task):
    await staff.patch_json(pair_path, {"status": "ended"})

    assert (await staff.get_json(f"/tasks/{task['id']}"))["assigneeId"] is None
