import asyncio

import pytest

from tests.support.clients import get_invalid_fields
from tests.support.dates import format_relative_time
from tests.support.interviews import build_interview_body
from tests.support.records import build_meeting_body, create_meeting, create_worker_record


@pytest.fixture
async def first_meeting(staff, worker):
    return await create_meeting(
        staff,
        worker.id,
        workerInterview=build_interview_body(),
        supervisorInterview=build_interview_body(supervisorName="Yamamoto"),
    )


@pytest.fixture
def interview_id(first_meeting):
    return first_meeting["supervisorInterview"]["id"]


@pytest.fixture
async def coworker_id(staff):
    return (await create_worker_record(staff, supervisorName="Yamamoto"))["id"]


async def post_sharing_meeting(staff, worker_id, interview_id, **fields):
    return await staff.post(
        "/meetings", build_meeting_body(worker_id, supervisorInterviewId=interview_id, **fields)
    )


def build_correction(interview_id, problem_item):
    return {
        "supervisorInterview": build_interview_body(problem_item, id=interview_id),
        "correctionReason": "Typo",
    }


async def test_list_includes_the_interview_for_a_worker_of_the_same_supervisor(
    staff, interview_id, coworker_id
):
    interviews = await staff.get_items("/supervisor-interviews", workerId=coworker_id)

    assert [interview["id"] for interview in interviews] == [interview_id]


@pytest.mark.parametrize("fields", [{"supervisorName": "Suzuki"}, {"employerName": "Iyo Care Home"}])
async def test_list_omits_the_interview_of_another_supervisor(staff, first_meeting, fields):
    other_worker = await create_worker_record(staff, **fields)

    assert await staff.get_items("/supervisor-interviews", workerId=other_worker["id"]) == []


async def test_second_meeting_shares_the_interview(staff, first_meeting, interview_id, coworker_id):
    meeting = await create_meeting(staff, coworker_id, supervisorInterviewId=interview_id)

    assert meeting["supervisorInterview"] == first_meeting["supervisorInterview"] | {"isShared": True}


async def test_interview_cannot_cover_two_meetings_of_one_worker(staff, worker, interview_id):
    response = await post_sharing_meeting(staff, worker.id, interview_id)

    assert get_invalid_fields(response) == ["supervisorInterviewId"]


async def test_interview_cannot_cover_a_meeting_of_another_quarter(staff, interview_id, coworker_id):
    response = await post_sharing_meeting(
        staff, coworker_id, interview_id, heldAt=format_relative_time(days=-40)
    )

    assert get_invalid_fields(response) == ["supervisorInterviewId"]


async def test_worker_interview_cannot_be_shared(staff, first_meeting, coworker_id):
    response = await post_sharing_meeting(staff, coworker_id, first_meeting["workerInterview"]["id"])

    assert get_invalid_fields(response) == ["supervisorInterviewId"]


async def test_interview_of_another_organisation_cannot_be_shared(factory, interview_id):
    other_staff = await factory.create_staff()
    other_worker = await create_worker_record(other_staff)

    response = await post_sharing_meeting(other_staff, other_worker["id"], interview_id)

    assert get_invalid_fields(response) == ["supervisorInterviewId"]


async def test_corrected_problem_reopens_every_covered_meeting(
    staff, first_meeting, interview_id, coworker_id
):
    second_meeting = await create_meeting(staff, coworker_id, supervisorInterviewId=interview_id)

    await staff.patch_json(f"/meetings/{first_meeting['id']}", build_correction(interview_id, "pay"))

    assert (await staff.get_json(f"/meetings/{second_meeting['id']}"))["status"] == "open"


async def test_concurrent_corrections_from_two_meetings_both_succeed(
    staff, first_meeting, interview_id, coworker_id
):
    second_meeting = await create_meeting(staff, coworker_id, supervisorInterviewId=interview_id)

    responses = await asyncio.gather(
        staff.patch(f"/meetings/{first_meeting['id']}", build_correction(interview_id, "pay")),
        staff.patch(f"/meetings/{second_meeting['id']}", build_correction(interview_id, "leave")),
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_removing_a_shared_interview_does_not_change_the_other_meeting(
    staff, first_meeting, interview_id, coworker_id
):
    second_meeting = await create_meeting(staff, coworker_id, supervisorInterviewId=interview_id)

    await staff.patch_json(
        f"/meetings/{first_meeting['id']}", {"supervisorInterview": None, "correctionReason": "Typo"}
    )

    assert await staff.get_json(f"/meetings/{second_meeting['id']}") == second_meeting
