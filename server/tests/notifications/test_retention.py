import pytest

from otonari.notifications.meeting_alerts import send_meeting_alerts
from otonari.notifications.retention import delete_old_notifications
from tests.support.dates import format_relative_date, shift_clock
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications, send_notification
from tests.support.records import create_worker_record


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
async def test_notification_is_kept_for_180_days(runtime, worker, age_days, expected_count):
    with shift_clock(days=-age_days):
        await send_notification(runtime, worker, deduplication_key=f"{worker.id}:2020-01-01")

    await run_job_to_completion(runtime, delete_old_notifications)

    assert len(await list_notifications(worker, "meeting_due_soon")) == expected_count


async def test_old_alert_for_a_meeting_that_is_still_overdue_is_not_repeated(runtime, staff):
    await create_worker_record(staff, arrivalDate=format_relative_date(-400))
    with shift_clock(days=-200):
        await run_job_to_completion(runtime, send_meeting_alerts)
    [original_alert] = await list_notifications(staff, "meeting_overdue")

    await run_job_to_completion(runtime, delete_old_notifications)
    await run_job_to_completion(runtime, send_meeting_alerts)

    assert await list_notifications(staff, "meeting_overdue") == [original_alert]
