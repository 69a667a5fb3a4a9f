from tests.support.records import create_task, create_worker_record


async def list_marked_dates(staff, month, marker):
    schedule = await staff.get_json("/schedule", month=month)
    return [day["date"] for day in schedule["days"] if day[marker]]


async def test_task_is_marked_on_its_japan_date(staff, worker):
    await create_task(staff, worker.id, scheduledAt="2030-02-28T15:30:00Z")

    assert await list_marked_dates(staff, "2030-03-01", "hasTask") == ["2030-03-01"]


async def test_meeting_due_date_is_marked(staff):
    await create_worker_record(staff, arrivalDate="2026-01-31")

    assert await list_marked_dates(staff, "2026-04-15", "hasMeetingDue") == ["2026-04-30"]


async def test_schedule_omits_other_organisations(factory, staff, worker):
    await create_task(staff, worker.id, scheduledAt="2030-03-05T10:00:00+09:00")

    assert await list_marked_dates(await factory.create_staff(), "2030-03-01", "hasTask") == []
