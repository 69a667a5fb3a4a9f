import pytest

from tests.support.buddies import pair_users
from tests.support.clients import get_invalid_fields, get_rejection, list_ids
from tests.support.dates import format_relative_date
from tests.support.job_change import create_job_change_case
from tests.support.records import build_support_end_body, create_worker_record, end_support


async def confirm_arrival(staff, worker_id, arrival_date):
    return await staff.post(f"/workers/{worker_id}/confirm-arrival", {"arrivalDate": arrival_date})


async def test_confirmed_arrival_starts_employment_and_the_meeting_interval(staff):
    worker = await create_worker_record(staff, arrivalDate=None)

    case = (await confirm_arrival(staff, worker["id"], "2026-01-15")).json()

    assert (case["employmentStatus"], case["meetingDueDate"]) == ("employed", "2026-04-15")


async def test_arrival_cannot_be_confirmed_in_advance(staff):
    worker = await create_worker_record(staff, arrivalDate=None)

    assert get_invalid_fields(await confirm_arrival(staff, worker["id"], format_relative_date(1))) == [
        "arrivalDate"
    ]


async def test_late_arrival_confirmation_does_not_undo_the_end_of_support(staff, worker):
    await end_support(staff, worker.id)

    response = await confirm_arrival(staff, worker.id, format_relative_date(0))

    assert get_rejection(response) == (409, "arrival_requires_pre_entry")


async def test_status_edit_does_not_undo_the_end_of_support(staff, worker):
    await end_support(staff, worker.id)

    response = await staff.patch(f"/workers/{worker.id}", {"employmentStatus": "employed"})

    assert get_rejection(response) == (409, "status_not_editable")


async def test_departed_worker_has_no_due_date(staff, worker):
    case = await end_support(staff, worker.id)

    assert (case["employmentStatus"], case["meetingDueDate"]) == ("departed", None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("supportEndedOn", "2099-01-01"),
        ("supportEndedOn", "2000-01-01"),
        ("supportEndedOn", None),
        ("supportEndReason", "other"),
    ],
)
async def test_end_of_support_rejects_an_invalid_field(staff, worker, field, value):
    response = await staff.post(f"/workers/{worker.id}/end-support", build_support_end_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


async def test_support_can_end_during_a_job_change_before_arrival(staff):
    worker = await create_worker_record(staff, arrivalDate=format_relative_date(30))
    await create_job_change_case(staff, worker["id"])

    assert (await end_support(staff, worker["id"]))["employmentStatus"] == "departed"


async def test_support_cannot_end_twice(staff, worker):
    await end_support(staff, worker.id)

    response = await staff.post(f"/workers/{worker.id}/end-support", build_support_end_body())

    assert get_rejection(response) == (409, "support_already_ended")


async def test_default_list_omits_a_departed_worker(staff, worker):
    await end_support(staff, worker.id)

    assert await list_ids(staff, "/workers") == []


@pytest.mark.parametrize("params", [{"search": "test worker"}, {"filter": "departed"}])
async def test_departed_worker_can_still_be_found(staff, worker, params):
    await end_support(staff, worker.id)

    assert await list_ids(staff, "/workers", **params) == [worker.id]


async def test_resuming_support_restores_the_case(staff, worker):
    case_before = await staff.get_json(f"/workers/{worker.id}")
    await end_support(staff, worker.id)

    assert await staff.post_json(f"/workers/{worker.id}/resume-support") == case_before


async def test_resuming_support_restores_an_open_job_change(staff, worker):
    await create_job_change_case(staff, worker.id)
    await end_support(staff, worker.id)

    case = await staff.post_json(f"/workers/{worker.id}/resume-support")

    assert case["employmentStatus"] == "job_change"


async def test_end_of_support_ends_the_pairing(factory, staff, worker, supporter):
    pair_id = await pair_users(factory, worker, supporter)

    await end_support(staff, worker.id)

    assert (await staff.get_json(f"/buddy-pairs/{pair_id}"))["status"] == "ended"


async def test_end_of_support_opens_the_contract_end_deadline(staff, worker):
    await end_support(staff, worker.id)

    assert [deadline["kind"] for deadline in await staff.get_items("/deadlines", workerId=worker.id)] == [
        "contract_end"
    ]


async def test_resuming_support_withdraws_the_deadline(staff, worker):
    await end_support(staff, worker.id)

    await staff.post_json(f"/workers/{worker.id}/resume-support")

    assert await list_ids(staff, "/deadlines", workerId=worker.id) == []


async def test_list_filters_by_employer(staff, worker):
    other_worker = await create_worker_record(staff, employerName="Iyo Care Home")

    assert await list_ids(staff, "/workers", employerName="Iyo Care Home") == [other_worker["id"]]
