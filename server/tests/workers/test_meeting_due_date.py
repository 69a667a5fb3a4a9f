import asyncio
from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.records import create_meeting, create_worker_record


@pytest.fixture
async def worker_id(staff):
    return (await create_worker_record(staff, arrivalDate="2024-01-15"))["id"]


async def get_due_date(staff, worker_id):
    return (await staff.get_json(f"/workers/{worker_id}"))["meetingDueDate"]


@pytest.mark.parametrize(
    ("arrival_date", "expected_due_date"),
    [
        ("2026-04-01", "2026-07-01"),
        ("2026-01-31", "2026-04-30"),
        ("2025-11-30", "2026-02-28"),
        ("2023-11-30", "2024-02-29"),
        ("2024-02-29", "2024-05-29"),
        (None, None),
    ],
)
async def test_first_due_date_is_three_months_after_arrival(staff, arrival_date, expected_due_date):
    worker = await create_worker_record(staff, arrivalDate=arrival_date)

    assert worker["meetingDueDate"] == expected_due_date


async def test_meeting_at_0030_japan_time_counts_from_the_japan_date(staff, worker_id):
    await create_meeting(staff, worker_id, heldAt="2024-03-31T15:30:00Z")

    assert await get_due_date(staff, worker_id) == "2024-07-01"


async def test_concurrent_meetings_leave_the_due_date_of_the_latest(staff, worker_id):
    times = [f"2024-{month:02d}-10T10:00:00+09:00" for month in (9, 3, 6)]

    await asyncio.gather(*(create_meeting(staff, worker_id, heldAt=time) for time in times))

    assert await get_due_date(staff, worker_id) == "2024-12-10"


async def test_imported_meeting_date_counts_when_it_is_the_latest(staff, worker_id):
    await create_meeting(staff, worker_id, heldAt="2024-03-10T10:00:00+09:00")

    await staff.patch_json(f"/workers/{worker_id}", {"importedLastMeetingDate": "2024-06-20"})

    assert await get_due_date(staff, worker_id) == "2024-09-20"


async def test_due_date_follows_a_corrected_meeting(staff, worker_id):
    meeting = await create_meeting(staff, worker_id)

    await staff.patch_json(
        f"/meetings/{meeting['id']}",
        {"heldAt": "2024-04-02T10:00:00+09:00", "correctionReason": "Wrong date"},
    )

    assert await get_due_date(staff, worker_id) == "2024-07-02"


async def test_voided_meeting_does_not_count(staff, worker_id):
    meeting = await create_meeting(staff, worker_id)

    await staff.patch_json(
        f"/meetings/{meeting['id']}", {"status": "voided", "correctionReason": "Duplicate"}
    )

    assert await get_due_date(staff, worker_id) == "2024-04-15"


@pytest.mark.parametrize(
    ("now", "expected_overdue"),
    [(datetime(2024, 4, 15, 14, 30, tzinfo=UTC), False), (datetime(2024, 4, 15, 15, 30, tzinfo=UTC), True)],
)
async def test_worker_becomes_overdue_at_midnight_in_japan(staff, worker_id, now, expected_overdue):
    with time_machine.travel(now):
        worker = await staff.get_json(f"/workers/{worker_id}")

    assert worker["isOverdue"] is expected_overdue
