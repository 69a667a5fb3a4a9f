import asyncio

import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.job_change import build_job_change_body, create_job_change_case
from tests.support.records import end_support


async def get_employment_status(staff, worker):
    return (await staff.get_json(f"/workers/{worker.id}"))["employmentStatus"]


async def test_opening_sets_the_job_change_status(staff, worker):
    await create_job_change_case(staff, worker.id)

    assert await get_employment_status(staff, worker) == "job_change"


@pytest.mark.parametrize("reason", ["resigned", "", None])
async def test_opening_requires_an_employer_side_reason(staff, worker, reason):
    response = await staff.post("/job-change-cases", build_job_change_body(worker.id, reason=reason))

    assert get_invalid_fields(response) == ["reason"]


@pytest.mark.parametrize("leave_days", [-1, 1.5, True, None, 2**31])
async def test_leave_days_must_be_a_non_negative_integer(staff, case_path, leave_days):
    response = await staff.patch(case_path, {"leaveDaysGranted": leave_days})

    assert get_invalid_fields(response) == ["leaveDaysGranted"]


async def test_concurrent_requests_open_one_case(staff, worker):
    requests = [staff.post("/job-change-cases", build_job_change_body(worker.id)) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_case_for_a_departed_worker_is_rejected(staff, worker):
    await end_support(staff, worker.id)

    response = await staff.post("/job-change-cases", build_job_change_body(worker.id))

    assert get_rejection(response) == (409, "job_change_after_departure")


@pytest.mark.parametrize("case_status", ["closed", "placed"])
@pytest.mark.parametrize("earlier_status", ["pre_entry", "employed"])
async def test_ending_a_case_restores_the_earlier_status(factory, staff, earlier_status, case_status):
    worker = await factory.create_worker(staff, employmentStatus=earlier_status)
    case = await create_job_change_case(staff, worker.id)

    await staff.patch_json(f"/job-change-cases/{case['id']}", {"status": case_status})

    assert await get_employment_status(staff, worker) == earlier_status


async def test_closing_keeps_a_departed_worker_departed(staff, worker, case_path):
    await end_support(staff, worker.id)

    await staff.patch_json(case_path, {"status": "closed"})

    assert await get_employment_status(staff, worker) == "departed"


async def test_closing_an_old_case_does_not_affect_the_open_one(staff, worker, case_path):
    await staff.patch_json(case_path, {"status": "placed"})
    await create_job_change_case(staff, worker.id)

    await staff.patch_json(case_path, {"status": "closed"})

    assert await get_employment_status(staff, worker) == "job_change"


async def test_case_cannot_reopen_while_another_is_open(staff, worker, case_path):
    await staff.patch_json(case_path, {"status": "closed"})
    await create_job_change_case(staff, worker.id)

    response = await staff.patch(case_path, {"status": "open"})

    assert get_rejection(response) == (409, "job_change_already_open")


async def test_worker_sees_the_candidates(staff, worker, case_path):
    candidates = [{"employer": "伊予製菓", "status": "interview"}]

    await staff.patch_json(case_path, {"candidates": candidates})

    assert (await worker.get_json(case_path))["candidates"] == candidates


async def test_repeated_candidate_is_rejected(staff, case_path):
    response = await staff.patch(case_path, {"candidates": [{"employer": "A", "status": "contacted"}] * 2})

    assert get_invalid_fields(response) == ["candidates"]


async def test_stale_candidate_list_is_a_conflict(staff, case_path):
    await staff.patch_json(case_path, {"candidates": [{"employer": "A", "status": "contacted"}]})

    response = await staff.patch(
        case_path, {"candidates": [{"employer": "B", "status": "offer"}], "baseValues": {"candidates": []}}
    )

    assert get_rejection(response) == (409, "edit_conflict")


async def test_opening_creates_the_notification_deadline(staff, worker):
    await create_job_change_case(staff, worker.id)

    [deadline] = await staff.get_items("/deadlines", workerId=worker.id)
    assert (deadline["kind"], deadline["dueOn"]) == ("employment_difficulty", format_relative_date(14))
