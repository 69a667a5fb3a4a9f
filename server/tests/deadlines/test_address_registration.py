import pytest

from tests.support.dates import format_relative_date, format_relative_time
from tests.support.deadlines import list_open_deadlines
from tests.support.records import create_task


@pytest.mark.parametrize(
    ("template_key", "day_offset", "status", "expected_open_count"),
    [
        ("address", 1, "done", 0),
        ("address", 1, "cancelled", 1),
        ("address", -30, "done", 1),
        ("tax", 1, "done", 1),
    ],
)
async def test_only_a_registration_done_after_the_move_closes_the_deadline(
    staff, worker, template_key, day_offset, status, expected_open_count
):
    await staff.patch_json(f"/workers/{worker.id}/housing", {"movedInOn": format_relative_date(-2)})
    task = await create_task(
        staff,
        worker.id,
        category="procedures",
        templateKey=template_key,
        scheduledAt=format_relative_time(days=day_offset),
    )

    await staff.patch_json(f"/tasks/{task['id']}", {"status": status})

    assert len(await list_open_deadlines(staff)) == expected_open_count
