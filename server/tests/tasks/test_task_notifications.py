import pytest

from tests.support.dates import format_relative_time
from tests.support.notifications import list_notifications
from tests.support.records import create_task


async def test_notification_names_the_template_in_the_worker_language(runtime, staff, worker):
    await worker.patch_json("/me", {"language": "ja"})

    await create_task(staff, worker.id, category="housing", templateKey="bank_account", title=None)

    [push] = runtime.gateways.push.list_pushes(worker.id)
    assert "銀行口座の開設" in push.body


async def test_task_of_an_earlier_day_sends_no_notification(staff, worker):
    await create_task(staff, worker.id, scheduledAt=format_relative_time(days=-2))

    assert await list_notifications(worker, "task_created") == []


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"scheduledAt": "2099-04-01T10:00:00+09:00"}, ["task_moved"]),
        ({"place": "Branch office"}, ["task_moved"]),
        ({"status": "cancelled"}, ["task_cancelled"]),
        ({"status": "done"}, []),
        ({"notes": "Bring a pen."}, []),
    ],
)
async def test_only_a_moved_or_cancelled_task_notifies_again(staff, worker, changes, expected_kinds):
    task = await create_task(staff, worker.id)

    await staff.patch_json(f"/tasks/{task['id']}", changes)

    assert [item["kind"] for item in await worker.get_items("/notifications")] == [
        *expected_kinds,
        "task_created",
    ]
