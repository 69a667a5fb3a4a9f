from datetime import UTC, date, datetime
from uuid import UUID

import pytest

from otonari.core.runtime import open_transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.notifications.text import TextKey


async def send_notification(runtime, recipient, due_date=date(2027, 3, 1), **fields):
    content = NotificationContent(
        "meeting_due_soon",
        NotificationCategory.MEETINGS,
        route="WorkerCase",
        params={"workerId": UUID(recipient.id), "tab": NotificationCategory.MEETINGS},
        values={"dueDate": due_date},
        worker_id=UUID(recipient.id),
        **fields,
    )
    async with open_transaction(runtime) as transaction:
        await notify(transaction, [UUID(recipient.id)], content)
    await runtime.wait_for_background_tasks()


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (date(2027, 3, 1), "Mon, Mar 1"),
        (datetime(2027, 2, 28, 16, 30, tzinfo=UTC), "Mon, Mar 1 01:30"),
        (TextKey("deletedUser"), "Deleted user"),
        ("{{workerName}}", "{{workerName}}"),
        (3, "3"),
    ],
)
async def test_placeholder_is_rendered_by_its_type(runtime, staff, value, expected_text):
    await send_notification(runtime, staff, value)

    [notification] = await staff.get_items("/notifications")

    assert notification["body"] == f"Meet Test staff by {expected_text}."
    assert runtime.gateways.push.list_pushes(staff.id)
