from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from otonari.consultations.models import ConsultationStatus
from otonari.core.clock import get_japan_today
from otonari.core.i18n import load_catalog
from otonari.core.runtime import open_transaction
from otonari.deadlines.dates import calculate_fiscal_year_end
from otonari.meetings.models import MeetingStatus
from otonari.tasks.models import TaskStatus
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, SupportEndReason
from tests.support.dates import format_relative_date
from tests.support.records import create_meeting, create_task, create_worker_record, end_support
from tests.support.rosters import download_export, import_roster, read_sheet


async def export_annual_rows(staff, fiscal_year=2024):
    return read_sheet(
        await download_export(staff, "annual-notification", fiscalYear=fiscal_year), "Annual notification"
    )


async def test_annual_sheet_counts_the_meetings_of_the_fiscal_year(staff):
    worker = await create_worker_record(staff, arrivalDate="2023-06-01")
    await create_meeting(staff, worker["id"], heldAt="2024-03-31T23:00:00+09:00")
    await create_meeting(staff, worker["id"], heldAt="2024-04-01T00:00:00+09:00")
    await create_meeting(staff, worker["id"], heldAt="2025-03-31T23:00:00+09:00", issuesFound=True)

    [row] = await export_annual_rows(staff)

    assert (row["Meetings held"], row["Meetings with issues"]) == (2, 1)


async def test_annual_sheet_shows_when_each_duty_was_done(staff):
    await import_roster(staff, "name,nationality,arrival\nRina,ID,2023-06-01\n", completeArrivalDuties=True)
    [worker] = await staff.get_items("/workers")
    task = await create_task(staff, worker["id"], scheduledAt="2024-08-01T10:00:00+09:00")
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    [row] = await export_annual_rows(staff)

    headings = ["Public procedures", "Life orientation", "Local exchange"]
    assert [row[heading] for heading in headings] == ["Done", "Done in an earlier year", "No record"]


async def test_annual_sheet_counts_a_task_done_early_in_the_year_of_its_completion(staff):
    worker = await create_worker_record(staff, arrivalDate="2023-06-01")
    task = await create_task(staff, worker["id"], scheduledAt=f"{format_relative_date(400)}T10:00:00+09:00")
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})
    current_year = calculate_fiscal_year_end(get_japan_today()).year - 1

    [row] = await export_annual_rows(staff, current_year)

    assert row["Public procedures"] == "Done"


async def test_annual_sheet_omits_a_worker_who_arrived_after_the_year(staff):
    await create_worker_record(staff, arrivalDate="2025-04-01")

    assert await export_annual_rows(staff) == []


@pytest.mark.parametrize(("end_date", "expected_row_count"), [("2024-03-31", 0), ("2024-04-01", 1)])
async def test_annual_sheet_lists_a_former_worker_only_if_supported_in_the_year(
    staff, end_date, expected_row_count
):
    worker = await create_worker_record(staff, arrivalDate="2023-06-01")
    await end_support(staff, worker["id"], supportEndedOn=end_date)

    assert len(await export_annual_rows(staff)) == expected_row_count


async def test_annual_sheet_omits_a_worker_whose_support_ended_before_arrival(staff):
    worker = await create_worker_record(staff, arrivalDate="2024-10-01", employmentStatus="pre_entry")
    await end_support(staff, worker["id"], supportEndedOn="2024-08-01")

    assert await export_annual_rows(staff) == []


async def test_annual_sheet_names_the_assigned_staff_member_at_the_end_of_the_year(factory, runtime, staff):
    worker = await create_worker_record(staff, arrivalDate="2023-06-01")
    async with open_transaction(runtime) as transaction:
        (await transaction.get_one(User, UUID(worker["id"]))).created_at = datetime(2024, 6, 1, tzinfo=UTC)
    successor = await factory.create_colleague(staff, display_name="Successor")
    await staff.patch_json(f"/workers/{worker['id']}", {"assignedStaffId": successor.id})
    current_year = calculate_fiscal_year_end(get_japan_today()).year - 1

    rows = [(await export_annual_rows(staff, year))[0] for year in (2023, 2024, current_year)]

    assert [row["Officer at 31 March"] for row in rows] == [None, "Test staff", "Successor"]


async def test_compliance_sheet_contains_only_what_an_admin_may_see(admin, staff):
    name = uuid4().hex
    worker = await create_worker_record(staff, displayName=name, arrivalDate=format_relative_date(-100))

    rows = read_sheet(await download_export(admin, "compliance"), "Compliance")

    assert [row for row in rows if row["Name"] == name] == [
        {
            "Name": name,
            "Organisation": "Test Foods",
            "Last meeting date": None,
            "Days without a meeting": 100,
            "Next meeting due": datetime.fromisoformat(worker["meetingDueDate"]),
            "Overdue": "Yes",
        }
    ]


@pytest.mark.parametrize(
    ("group", "enum_class"),
    [
        ("employmentStatus", EmploymentStatus),
        ("supportEndReason", SupportEndReason),
        ("taskStatus", TaskStatus),
        ("meetingStatus", MeetingStatus),
        ("consultationStatus", ConsultationStatus),
    ],
)
def test_every_enum_value_has_a_label(group, enum_class):
    assert {f"exportValues.{group}.{value}" for value in enum_class} <= load_catalog("en").keys()
