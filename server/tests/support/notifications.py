from datetime import date
from uuid import UUID

from otonari.core.runtime import open_transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify


async def list_notifications(client, kind):
    """Return the notifications of `kind` in the inbox of `client`, newest first."""
    return [item for item in await client.get_items("/notifications") if item["kind"] == kind]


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


async def get_unread_count(client):
    return (await client.get_json("/notifications/unread-count"))["unreadCount"]
