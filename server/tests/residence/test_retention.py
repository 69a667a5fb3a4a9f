from datetime import date

import pytest

from otonari.residence.jobs import calculate_retention_end, erase_expired_residence_records
from tests.support.clients import get_rejection, parse_success
from tests.support.dates import format_relative_date
from tests.support.jobs import run_job_to_completion
from tests.support.printing import fetch_ledger
from tests.support.records import end_support
from tests.support.residence import CARD_NUMBER, save_residence_record


@pytest.fixture
async def deleted_worker(factory, staff):
    worker = await factory.create_worker(staff, arrivalDate="2020-01-01")
    await save_residence_record(staff, worker.id)
    parse_success(await worker.delete("/me"))
    return worker


@pytest.mark.parametrize(
    ("ended_on", "expected"),
    [
        (date(2026, 3, 31), date(2027, 3, 31)),
        (date(2026, 4, 1), date(2027, 5, 31)),
        (date(2026, 6, 15), date(2027, 6, 15)),
    ],
)
def test_retention_covers_a_year_and_the_annual_notification(ended_on, expected):
    assert calculate_retention_end(ended_on) == expected


async def test_deleted_account_record_is_not_shown_on_screen(staff, deleted_worker):
    response = await staff.get(f"/workers/{deleted_worker.id}/residence")

    assert get_rejection(response) == (409, "residence_record_restricted")


async def test_support_lead_prints_the_record_of_a_deleted_account(staff, deleted_worker):
    assert "NGUYEN THI LAN" in await fetch_ledger(staff, deleted_worker.id)


@pytest.mark.parametrize("value", ["NGUYEN THI LAN", CARD_NUMBER, "1999年4月2日"])
async def test_other_staff_print_a_deleted_account_without_its_record(factory, staff, deleted_worker, value):
    assert value not in await fetch_ledger(await factory.create_colleague(staff), deleted_worker.id)


@pytest.mark.parametrize(("day_offset", "is_kept"), [(-360, True), (-430, False)])
async def test_record_is_erased_only_after_retention(runtime, staff, deleted_worker, day_offset, is_kept):
    await end_support(staff, deleted_worker.id, supportEndedOn=format_relative_date(day_offset))

    await run_job_to_completion(runtime, erase_expired_residence_records)

    assert (CARD_NUMBER in await fetch_ledger(staff, deleted_worker.id)) == is_kept


async def test_record_is_kept_while_the_contract_runs(runtime, staff, deleted_worker):
    await run_job_to_completion(runtime, erase_expired_residence_records)

    assert CARD_NUMBER in await fetch_ledger(staff, deleted_worker.id)
