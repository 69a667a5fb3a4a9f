from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.dates import format_relative_date
from tests.support.records import create_meeting, create_worker_record

# On 1 July 2024, these arrival dates give due dates of yesterday, in 14 days and in 15 days.
ARRIVAL_DATES = {"On track": "2024-04-16", "No date": None, "Overdue": "2024-03-30", "Due soon": "2024-04-15"}


@pytest.fixture
async def _dashboard(staff):
    with time_machine.travel(datetime(2024, 7, 1, tzinfo=UTC)):
        for name, arrival_date in ARRIVAL_DATES.items():
            await create_worker_record(staff, displayName=name, arrivalDate=arrival_date)
        yield


async def list_names(staff, **params):
    return [worker["displayName"] for worker in await staff.get_items("/workers", **params)]


@pytest.mark.usefixtures("_dashboard")
async def test_most_urgent_worker_comes_first(staff):
    assert await list_names(staff) == ["Overdue", "Due soon", "On track", "No date"]


@pytest.mark.usefixtures("_dashboard")
@pytest.mark.parametrize(
    ("worker_filter", "expected_name"),
    [("overdue", "Overdue"), ("due_soon", "Due soon"), ("pre_entry", "No date")],
)
async def test_filter_selects_its_workers(staff, worker_filter, expected_name):
    assert await list_names(staff, filter=worker_filter) == [expected_name]


@pytest.mark.usefixtures("_dashboard")
async def test_cursor_continues_after_the_previous_page(staff):
    first_page = await staff.get_json("/workers", limit=3)

    assert await list_names(staff, cursor=first_page["nextCursor"]) == ["No date"]


@pytest.mark.usefixtures("_dashboard")
async def test_counts_cover_only_the_callers_organisation(factory, staff):
    await create_worker_record(await factory.create_staff())

    counts = await staff.get_json("/workers/counts")

    assert (counts["all"], counts["overdue"], counts["dueSoon"]) == (4, 1, 1)


async def test_meeting_with_issues_lists_the_worker_as_to_report(staff, worker):
    await create_meeting(staff, worker.id, issuesFound=True)

    assert await list_names(staff, filter="to_report") == [worker.user["displayName"]]


@pytest.mark.parametrize("search", ["dang thu", "ĐẶNG", "ＴＨＵ　ＨＡ", "w-0001"])
async def test_search_ignores_case_diacritics_and_width(staff, search):
    await create_worker_record(staff, displayName="Đặng Thu Hà")
    await create_worker_record(staff, displayName="Sukardi")

    assert await list_names(staff, search=search) == ["Đặng Thu Hà"]


@pytest.mark.usefixtures("worker")
async def test_search_treats_a_percent_sign_as_text(staff):
    assert await list_names(staff, search="%") == []


@pytest.mark.parametrize(("day_offset", "expected_status"), [(0, "employed"), (1, "pre_entry")])
async def test_initial_status_follows_the_arrival_date(staff, day_offset, expected_status):
    worker = await create_worker_record(staff, arrivalDate=format_relative_date(day_offset))

    assert worker["employmentStatus"] == expected_status


async def test_employers_list_the_names_in_use_in_the_callers_organisation(factory, staff):
    await create_worker_record(staff)
    await create_worker_record(staff, employerName="Iyo Care Home")
    await create_worker_record(await factory.create_staff(), employerName="Setouchi Metal")

    assert await staff.get_json("/workers/employers") == {"employerNames": ["Iyo Care Home", "Test Foods"]}


@pytest.mark.usefixtures("_dashboard")
@pytest.mark.parametrize("utc_hour", [14, 15], ids=["on the due date", "after midnight in Japan"])
async def test_listed_workers_equal_their_details(staff, utc_hour):
    with time_machine.travel(datetime(2024, 6, 30, utc_hour, 30, tzinfo=UTC)):
        listed_workers = await staff.get_items("/workers")
        details = [await staff.get_json(f"/workers/{worker['id']}") for worker in listed_workers]

    assert listed_workers == details
