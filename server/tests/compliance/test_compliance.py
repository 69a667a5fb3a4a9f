from datetime import UTC, datetime

import time_machine

from tests.support.accounts import deactivate_user
from tests.support.clients import get_rejection, list_ids
from tests.support.dates import format_relative_date, format_relative_time
from tests.support.notifications import list_notifications
from tests.support.records import create_meeting, create_report, create_worker_record, end_support


async def create_case(staff, days_since_meeting):
    worker = await create_worker_record(staff, arrivalDate=format_relative_date(-400))
    await create_meeting(staff, worker["id"], heldAt=format_relative_time(days=-days_since_meeting))
    return worker["id"]


async def list_overdue_ids(admin, staff):
    return await list_ids(admin, "/compliance", orgId=staff.user["orgId"])


async def test_table_lists_overdue_workers_longest_first(admin, staff):
    worker_ids = [await create_case(staff, day_count) for day_count in (93, 120, 85)]

    assert await list_overdue_ids(admin, staff) == [worker_ids[1], worker_ids[0]]


async def test_worker_is_overdue_after_three_calendar_months_even_within_92_days(admin, staff):
    with time_machine.travel(datetime(2026, 5, 2, tzinfo=UTC)):
        worker_id = await create_case(staff, 90)

        assert await list_overdue_ids(admin, staff) == [worker_id]


async def test_departed_worker_is_not_listed(admin, staff):
    await end_support(staff, await create_case(staff, 93))

    assert await list_overdue_ids(admin, staff) == []


async def test_row_contains_only_name_organisation_and_meeting_dates(admin, staff):
    row = await admin.get_json(f"/compliance/{await create_case(staff, 93)}")

    assert set(row) == {
        "id",
        "displayName",
        "orgId",
        "orgName",
        "lastMeetingDate",
        "meetingIntervalStartDate",
        "meetingDueDate",
        "isOverdue",
        "remindedAt",
        "supportLead",
    }


async def test_listed_row_has_the_support_lead_contact(admin, staff):
    await create_case(staff, 93)

    [row] = await admin.get_items("/compliance", orgId=staff.user["orgId"])

    assert (row["supportLead"]["id"], row["supportLead"]["email"]) == (staff.id, staff.user["email"])


async def test_totals_count_workers_by_urgency(admin, staff):
    for day_count in (93, 85, 85, 10, 10, 10):
        await create_case(staff, day_count)
    await create_worker_record(staff, arrivalDate=None)

    totals = await admin.get_json("/compliance/totals", orgId=staff.user["orgId"])

    assert (totals["overdue"], totals["dueSoon"], totals["onTrack"]) == (1, 2, 3)


async def test_totals_count_reports(admin, staff, worker):
    await create_report(staff, worker.id)
    await create_report(staff, worker.id)
    await create_report(staff, worker.id, status="filed", filedAt=format_relative_date(0))

    totals = await admin.get_json("/compliance/totals", orgId=staff.user["orgId"])

    assert (totals["pendingReports"], totals["filedReports"]) == (2, 1)


async def test_reminder_reaches_the_support_lead_and_the_assigned_staff_member(factory, admin, staff):
    colleague = await factory.create_colleague(staff)

    await admin.post_json(f"/compliance/{await create_case(colleague, 93)}/remind")

    assert [
        len(await list_notifications(client, "compliance_reminder")) for client in (staff, colleague)
    ] == [1, 1]


async def test_second_reminder_on_the_same_day_is_rejected(admin, staff):
    path = f"/compliance/{await create_case(staff, 93)}/remind"
    await admin.post_json(path)

    assert get_rejection(await admin.post(path)) == (409, "already_reminded")


async def test_reminder_for_a_worker_on_track_is_rejected(admin, worker):
    assert get_rejection(await admin.post(f"/compliance/{worker.id}/remind")) == (409, "meeting_not_due")


async def test_reminder_without_a_recipient_is_rejected(admin, staff):
    worker_id = await create_case(staff, 93)
    await deactivate_user(admin, staff)

    assert get_rejection(await admin.post(f"/compliance/{worker_id}/remind")) == (
        409,
        "no_reminder_recipient",
    )
