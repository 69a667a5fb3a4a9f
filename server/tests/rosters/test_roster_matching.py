import asyncio

from tests.support.factory import generate_email
from tests.support.records import create_worker_record
from tests.support.rosters import import_roster, preview_rows

HEADER = "name,nationality,arrival date\n"
ROW = "Tran Van Nam,VN,2025-04-01\n"
NAMESAKE_ROW = "Tran Van Nam,VN,2023-09-12\n"


async def preview_statuses(staff, content):
    return [row["status"] for row in await preview_rows(staff, content)]


async def test_second_import_of_a_file_creates_no_worker(staff):
    await import_roster(staff, HEADER + ROW)

    assert await import_roster(staff, HEADER + ROW) == {"createdCount": 0, "skippedCount": 1}


async def test_concurrent_imports_of_a_file_add_each_worker_once(staff):
    await asyncio.gather(*(import_roster(staff, HEADER + ROW) for _ in range(3)))

    assert len(await staff.get_items("/workers")) == 1


async def test_row_is_recognised_after_the_worker_was_renamed(staff):
    await import_roster(staff, HEADER + ROW)
    [worker] = await staff.get_items("/workers")
    await staff.patch_json(f"/workers/{worker['id']}", {"displayName": "Nam"})

    assert await preview_statuses(staff, HEADER + ROW) == ["existing"]


async def test_row_is_recognised_in_another_spelling_with_a_new_meeting_date(staff):
    await import_roster(staff, HEADER + ROW)

    statuses = await preview_statuses(
        staff, "国籍,氏名,入国日,最終面談日\nベトナム,TRẦN VĂN NAM,R7.4.1,R7.6.20\n"
    )

    assert statuses == ["existing"]


async def test_import_by_another_organisation_is_not_matched(factory, staff):
    await import_roster(await factory.create_staff(), HEADER + ROW)

    assert await preview_statuses(staff, HEADER + ROW) == ["new"]


async def test_rows_with_the_same_name_create_two_workers(staff):
    result = await import_roster(staff, HEADER + ROW + NAMESAKE_ROW)

    assert result["createdCount"] == 2


async def test_same_name_row_added_to_an_imported_file_is_new(staff):
    await import_roster(staff, HEADER + ROW)

    assert await preview_statuses(staff, HEADER + NAMESAKE_ROW + ROW) == ["new", "existing"]


async def test_identical_second_row_is_unsure(staff):
    assert await preview_statuses(staff, HEADER + ROW + ROW) == ["new", "unsure"]


async def test_row_with_the_name_of_a_worker_added_in_the_app_is_unsure(staff):
    await create_worker_record(staff, displayName="Trần Văn Nam")

    [row] = await preview_rows(staff, HEADER + ROW)

    assert (row["status"], row["matchNote"]) == (
        "unsure",
        "This may be Trần Văn Nam (W-0001), who is already registered.",
    )


async def test_every_row_that_resembles_one_worker_is_unsure(staff):
    await create_worker_record(staff, displayName="Tran Van Nam")

    assert await preview_statuses(staff, HEADER + ROW + NAMESAKE_ROW) == ["unsure", "unsure"]


async def test_unsure_row_is_skipped_without_confirmation(staff):
    assert await import_roster(staff, HEADER + ROW + ROW) == {"createdCount": 1, "skippedCount": 1}


async def test_confirmed_row_is_added_only_once(staff):
    results = [await import_roster(staff, HEADER + ROW + ROW, confirmedRowNumbers=[3]) for _ in range(2)]

    assert [result["createdCount"] for result in results] == [2, 0]


async def test_case_number_matches_a_worker_whose_other_values_changed(staff):
    worker = await create_worker_record(staff, displayName="Tran Van Nam")

    assert await preview_statuses(staff, f"case number,{HEADER}{worker['caseNumber']},{ROW}") == ["existing"]


async def test_equal_case_number_of_an_unrelated_worker_is_no_match(staff):
    worker = await create_worker_record(staff, displayName="Le Thi Hoa")

    assert await preview_statuses(staff, f"case number,{HEADER}{worker['caseNumber']},{ROW}") == ["new"]


async def test_email_of_another_account_is_a_row_error(staff):
    [row] = await preview_rows(staff, f"email,{HEADER}{staff.user['email']},{ROW}")

    assert [error["code"] for error in row["errors"]] == ["email_in_use"]


async def test_email_of_an_earlier_row_is_a_row_error(staff):
    email = generate_email()

    assert await preview_statuses(staff, f"email,{HEADER}{email},{ROW}{email.upper()},{NAMESAKE_ROW}") == [
        "new",
        "invalid",
    ]
