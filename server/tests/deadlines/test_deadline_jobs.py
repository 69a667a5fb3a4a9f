from datetime import date, datetime

import pytest
import time_machine

from otonari.deadlines.dates import calculate_next_reminder_date
from otonari.deadlines.jobs import open_annual_notifications, send_deadline_reminders
from tests.support.dates import format_relative_date
from tests.support.deadlines import create_deadline, list_open_deadlines
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications
from tests.support.records import create_worker_record
from tests.support.residence import save_residence_record


@pytest.fixture
async def assigned_staff(factory, staff):
    return await factory.create_colleague(staff)


@pytest.fixture
async def worker_id(assigned_staff):
    return (await create_worker_record(assigned_staff))["id"]


async def run_annual_job(runtime, japan_date):
    with time_machine.travel(datetime.fromisoformat(f"{japan_date}T00:05:00+09:00")):
        await run_job_to_completion(runtime, open_annual_notifications)


@pytest.mark.parametrize(("day", "expected_day"), [(1, 8), (8, 12), (12, 14), (14, 15), (15, 16), (16, 23)])
def test_reminder_dates_around_a_deadline_on_the_15th(day, expected_day):
    assert calculate_next_reminder_date(date(2027, 3, 15), date(2027, 3, day)) == date(2027, 3, expected_day)


async def test_reminder_opens_the_deadline(runtime, assigned_staff, worker_id):
    deadline = await create_deadline(assigned_staff, worker_id)

    await run_job_to_completion(runtime, send_deadline_reminders)

    [notification] = await list_notifications(assigned_staff, "worker_deadline")
    assert (notification["route"], notification["params"]) == ("Deadline", {"deadlineId": deadline["id"]})


async def test_repeated_job_pushes_once(runtime, assigned_staff, worker_id):
    await create_deadline(assigned_staff, worker_id)

    await run_job_to_completion(runtime, send_deadline_reminders)
    await run_job_to_completion(runtime, send_deadline_reminders)

    titles = [push.title for push in runtime.gateways.push.list_pushes(assigned_staff.id)]
    assert titles == ["Notify Immigration of a support plan change"]


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-14, 0), (-15, 1)])
async def test_support_lead_is_alerted_once_overdue(runtime, staff, worker_id, day_offset, expected_count):
    await create_deadline(staff, worker_id, triggerDate=format_relative_date(day_offset))

    await run_job_to_completion(runtime, send_deadline_reminders)

    assert len(await list_notifications(staff, "worker_deadline")) == expected_count


async def test_organisation_deadline_reminds_the_support_lead(runtime, staff):
    await create_deadline(staff, None)

    await run_job_to_completion(runtime, send_deadline_reminders)

    assert len(await list_notifications(staff, "organisation_deadline")) == 1


async def test_closed_deadline_sends_no_reminder(runtime, assigned_staff, worker_id):
    deadline = await create_deadline(assigned_staff, worker_id)
    await assigned_staff.patch_json(f"/deadlines/{deadline['id']}", {"closedOn": format_relative_date(0)})

    await run_job_to_completion(runtime, send_deadline_reminders)

    assert await list_notifications(assigned_staff, "worker_deadline") == []


async def test_renewal_sends_no_reminder_before_it_opens(runtime, assigned_staff, worker_id):
    await save_residence_record(assigned_staff, worker_id)

    await run_job_to_completion(runtime, send_deadline_reminders)

    assert await list_notifications(assigned_staff, "worker_deadline") == []


async def test_annual_notification_opens_once_per_fiscal_year(runtime, staff):
    await create_worker_record(staff, arrivalDate="1990-03-31")

    await run_annual_job(runtime, "1990-04-01")
    await run_annual_job(runtime, "1990-04-02")
    await run_annual_job(runtime, "1991-05-31")

    assert await list_open_deadlines(staff) == [
        ("annual_notification", "1990-05-31"),
        ("annual_notification", "1991-05-31"),
    ]


@pytest.mark.parametrize(
    ("arrival_date", "today"), [("1990-04-01", "1990-04-02"), ("1990-03-31", "1990-06-01")]
)
async def test_annual_notification_needs_a_worker_and_an_open_window(runtime, staff, arrival_date, today):
    await create_worker_record(staff, arrivalDate=arrival_date)

    await run_annual_job(runtime, today)

    assert await list_open_deadlines(staff) == []
