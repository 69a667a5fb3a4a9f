import asyncio

import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date

HOME_AT_THE_LIMITS = {
    "type": "company",
    "occupantCount": 3,
    "livingAreaM2": 22.5,
    "bedroomAreaM2": 13.5,
    "monthlyRentYen": 60_000,
    "monthlyChargeYen": 20_000,
}


@pytest.fixture
def housing_path(worker):
    return f"/workers/{worker.id}/housing"


async def test_new_worker_has_a_blank_record(staff, housing_path):
    housing = await staff.get_json(housing_path)

    assert (housing["type"], housing["address"], housing["bankDone"]) == (None, "", False)


async def test_worker_reads_what_staff_recorded(staff, worker, housing_path):
    housing = await staff.patch_json(housing_path, {"type": "company", "address": "松山市湊町3-4"})

    assert await worker.get_json(housing_path) == housing


async def test_concurrent_first_edits_are_both_kept(staff, housing_path):
    await asyncio.gather(
        staff.patch_json(housing_path, {"bankDone": True}),
        staff.patch_json(housing_path, {"phoneDone": True}),
    )

    housing = await staff.get_json(housing_path)
    assert (housing["bankDone"], housing["phoneDone"]) == (True, True)


async def test_stale_address_edit_is_a_conflict(staff, housing_path):
    await staff.patch_json(housing_path, {"address": "Room 101"})

    response = await staff.patch(housing_path, {"address": "Room 202", "baseValues": {"address": ""}})

    assert get_rejection(response) == (409, "edit_conflict")


@pytest.mark.parametrize(
    ("changes", "expected_warning"),
    [
        ({"livingAreaM2": 22.4}, {"code": "living_area_too_small", "value": 7.4, "limit": 7.5}),
        ({"bedroomAreaM2": 12}, {"code": "bedroom_area_too_small", "value": 4, "limit": 4.5}),
        ({"monthlyChargeYen": 20_001}, {"code": "charge_too_high", "value": 20_001, "limit": 20_000}),
    ],
)
async def test_substandard_home_is_saved_with_a_warning(staff, housing_path, changes, expected_warning):
    housing = await staff.patch_json(housing_path, HOME_AT_THE_LIMITS | changes)

    assert housing["warnings"] == [expected_warning]


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"livingAreaM2": 15, "isFormerInternHousing": True},
        {"type": "rented_guarantor", "monthlyChargeYen": 40_000},
        {"monthlyRentYen": None},
    ],
)
async def test_compliant_home_has_no_warning(staff, housing_path, changes):
    housing = await staff.patch_json(housing_path, HOME_AT_THE_LIMITS | changes)

    assert housing["warnings"] == []


@pytest.mark.parametrize(
    "body",
    [
        {"occupantCount": 0},
        {"livingAreaM2": -1},
        {"monthlyRentYen": 2**31},
        {"type": "tent"},
        {"address": None},
    ],
)
async def test_invalid_value_is_rejected_by_field(staff, housing_path, body):
    assert get_invalid_fields(await staff.patch(housing_path, body)) == list(body)


async def test_export_has_the_workers_housing(staff, worker, housing_path):
    housing = await staff.patch_json(housing_path, {"address": "Room 101"})

    assert (await worker.get_json("/me/export"))["records"]["housing"] == [housing]


async def test_move_in_date_opens_the_address_registration_deadline(staff, worker, housing_path):
    await staff.patch_json(housing_path, {"movedInOn": format_relative_date(-2)})

    [deadline] = await staff.get_items("/deadlines", workerId=worker.id)
    assert (deadline["kind"], deadline["dueOn"]) == ("address_registration", format_relative_date(12))
