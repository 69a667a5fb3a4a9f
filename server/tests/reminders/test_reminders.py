from datetime import datetime, timedelta

from tests.support.buddies import pair_users
from tests.support.dates import format_relative_time
from tests.support.lessons import create_lesson
from tests.support.records import create_task


async def list_titles(client):
    return [reminder["title"] for reminder in await client.get_items("/reminders")]


async def test_task_has_reminders_one_day_and_one_hour_before(staff, worker):
    task = await create_task(staff, worker.id, scheduledAt=format_relative_time(days=2))

    reminders = await worker.get_items("/reminders")

    start_time = datetime.fromisoformat(task["scheduledAt"])
    lead_times = [start_time - datetime.fromisoformat(reminder["remindAt"]) for reminder in reminders]
    assert lead_times == [timedelta(days=1), timedelta(hours=1)]


async def test_past_reminder_is_omitted(staff, worker):
    await create_task(staff, worker.id, scheduledAt=format_relative_time(hours=3))

    assert await list_titles(worker) == ["In one hour: Visit the city hall"]


async def test_cancelled_task_has_no_reminder(staff, worker):
    task = await create_task(staff, worker.id)

    await staff.patch_json(f"/tasks/{task['id']}", {"status": "cancelled"})

    assert await list_titles(worker) == []


async def test_staff_are_reminded_only_of_their_assignments(staff, worker):
    await create_task(staff, worker.id, title="Assigned", assigneeId=staff.id)
    await create_task(staff, worker.id, title="Unassigned")

    assert await list_titles(staff) == ["In one hour: Assigned"]


async def test_only_an_enrolled_worker_is_reminded_of_a_lesson(factory, staff, worker):
    await create_lesson(staff, worker, startsAt=format_relative_time(hours=3))

    assert await list_titles(worker) == ["In one hour: Conversation lesson"]
    assert await list_titles(await factory.create_worker(staff)) == []


async def test_disabled_reminders_are_not_listed(staff, worker):
    await create_task(staff, worker.id)

    await worker.patch_json("/notification-settings", {"remindersEnabled": False})

    assert await list_titles(worker) == []


async def test_supporter_is_reminded_of_an_accepted_accompaniment(factory, worker, supporter):
    await pair_users(factory, worker, supporter)
    body = {"purposeKey": "bank", "date": format_relative_time(hours=3), "meetingPoint": "Station"}
    request = await worker.post_json("/accompany-requests", body)

    await supporter.patch_json(f"/accompany-requests/{request['id']}", {"status": "accepted"})

    assert await list_titles(supporter) == ["In one hour: Meet your buddy"]
