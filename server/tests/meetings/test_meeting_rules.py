import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_time
from tests.support.records import build_meeting_body, create_meeting, create_task

VOID_BODY = {"status": "voided", "correctionReason": "Recorded twice"}


@pytest.mark.parametrize(("issues_found", "expected_status"), [(False, "closed"), (True, "open")])
async def test_only_a_meeting_with_issues_stays_open(staff, worker, issues_found, expected_status):
    meeting = await create_meeting(staff, worker.id, issuesFound=issues_found)

    assert meeting["status"] == expected_status


async def test_meeting_with_issues_cannot_close_without_a_report(staff, worker):
    meeting = await create_meeting(staff, worker.id, issuesFound=True)

    response = await staff.patch(f"/meetings/{meeting['id']}", {"status": "closed"})

    assert get_rejection(response) == (409, "meeting_requires_report")


async def test_report_needed_requires_issues_found(staff, worker):
    response = await staff.post("/meetings", build_meeting_body(worker.id, reportNeeded=True))

    assert get_invalid_fields(response) == ["reportNeeded"]


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(4, 201), (10, 422)])
async def test_held_at_may_exceed_now_only_by_the_clock_tolerance(
    staff, worker, minutes_ahead, expected_status
):
    body = build_meeting_body(worker.id, heldAt=format_relative_time(minutes=minutes_ahead))

    assert (await staff.post("/meetings", body)).status_code == expected_status


@pytest.mark.parametrize(("days_ahead", "expected_status"), [(2, "done"), (80, "planned")])
async def test_meeting_completes_only_a_nearby_booking(staff, worker, days_ahead, expected_status):
    booking = await create_task(
        staff, worker.id, category="meeting", scheduledAt=format_relative_time(days=days_ahead)
    )

    await create_meeting(staff, worker.id)

    assert (await staff.get_json(f"/tasks/{booking['id']}"))["status"] == expected_status


async def test_voiding_reopens_the_booking(staff, worker):
    booking = await create_task(staff, worker.id, category="meeting")
    meeting = await create_meeting(staff, worker.id, taskId=booking["id"])

    await staff.patch_json(f"/meetings/{meeting['id']}", VOID_BODY)

    assert (await staff.get_json(f"/tasks/{booking['id']}"))["status"] == "planned"


async def test_correction_requires_a_reason(staff, worker):
    meeting = await create_meeting(staff, worker.id)

    response = await staff.patch(f"/meetings/{meeting['id']}", {"summary": "Changed"})

    assert get_invalid_fields(response) == ["correctionReason"]


async def test_voided_meeting_cannot_change(staff, worker):
    meeting_path = f"/meetings/{(await create_meeting(staff, worker.id))['id']}"
    await staff.patch_json(meeting_path, VOID_BODY)

    assert get_rejection(await staff.patch(meeting_path, {"status": "closed"})) == (409, "meeting_voided")
