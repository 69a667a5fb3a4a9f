import asyncio
from datetime import date, timedelta

import pytest
import time_machine

from otonari.core.clock import get_japan_day_start
from otonari.notifications.meeting_alerts import send_meeting_alerts
from otonari.scheduler.service import run_job, start_scheduler
from tests.support.dates import format_relative_date
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications
from tests.support.records import create_meeting, create_worker_record
from tests.support.waiting import wait_until


async def run_alerts_on_day(runtime, worker, day_offset):
    """Run the job at midnight in Japan, `day_offset` days after the worker's due date."""
    day = date.fromisoformat(worker["meetingDueDate"]) + timedelta(days=day_offset)
    with time_machine.travel(get_japan_day_start(day).timestamp()):
        await run_job_to_completion(runtime, send_meeting_alerts)


@pytest.mark.parametrize(
    ("day_offsets", "expected_kinds"),
    [
        ([-15], []),
        ([-14], ["meeting_due_soon"]),
        ([0], ["meeting_due_soon"]),
        ([1], ["meeting_overdue"]),
        ([-14, -14, -13, 1, 1, 2], ["meeting_overdue", "meeting_due_soon"]),
        pytest.param([-20, -3, 30], ["meeting_overdue", "meeting_due_soon"], id="after_downtime"),
    ],
)
async def test_each_alert_is_sent_once(runtime, staff, day_offsets, expected_kinds):
    worker = await create_worker_record(staff)

    for day_offset in day_offsets:
        await run_alerts_on_day(runtime, worker, day_offset)

    assert [item["kind"] for item in await staff.get_items("/notifications")] == expected_kinds


async def test_new_due_date_gets_a_new_warning(runtime, staff):
    worker = await create_worker_record(staff)
    await run_alerts_on_day(runtime, worker, -14)
    await create_meeting(staff, worker["id"])

    await run_alerts_on_day(runtime, await staff.get_json(f"/workers/{worker['id']}"), -14)

    assert len(await list_notifications(staff, "meeting_due_soon")) == 2


async def test_support_lead_receives_only_the_overdue_alert_of_a_colleagues_case(runtime, factory, staff):
    worker = await create_worker_record(await factory.create_colleague(staff))

    await run_alerts_on_day(runtime, worker, -1)
    await run_alerts_on_day(runtime, worker, 1)

    assert [item["kind"] for item in await staff.get_items("/notifications")] == ["meeting_overdue"]


async def test_several_alerts_share_one_push(runtime, staff):
    workers = [await create_worker_record(staff) for _ in range(3)]

    await run_alerts_on_day(runtime, workers[0], -14)

    [push] = runtime.gateways.push.list_pushes(staff.id)
    assert push.body.endswith("(+2 more)")


async def test_scheduler_runs_its_jobs_at_start_up(runtime, staff):
    await create_worker_record(staff, arrivalDate=format_relative_date(-100))

    scheduler = start_scheduler(runtime)
    await wait_until(lambda: runtime.gateways.push.list_pushes(staff.id))
    scheduler.shutdown()

    assert len(await list_notifications(staff, "meeting_overdue")) == 1


async def test_running_job_is_not_started_again(runtime):
    has_started, may_finish = asyncio.Event(), asyncio.Event()
    transactions = []

    async def hold_lock(transaction):
        transactions.append(transaction)
        has_started.set()
        await may_finish.wait()

    first_run = asyncio.create_task(run_job(runtime, hold_lock))
    await has_started.wait()
    await asyncio.wait_for(run_job(runtime, hold_lock), timeout=10)
    may_finish.set()
    await first_run

    assert len(transactions) == 1
