from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from otonari.core.clock import get_japan_today
from otonari.core.runtime import open_transaction
from otonari.self_checks.jobs import send_self_check_invitations
from otonari.workers.models import Worker
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_time
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications
from tests.support.records import create_meeting
from tests.support.self_checks import build_self_check_body, create_self_check


async def set_due_date(runtime, worker, day_offset):
    async with open_transaction(runtime) as transaction:
        record = await transaction.get_one(Worker, UUID(worker.id))
        record.meeting_due_date = get_japan_today() + timedelta(days=day_offset)


@pytest.fixture
async def self_check_path(staff, worker):
    return f"/self-checks/{(await create_self_check(staff, worker))['id']}"


@pytest.mark.parametrize(("day_offset", "expected_status"), [(15, 409), (14, 201), (-1, 201)])
async def test_self_check_opens_14_days_before_the_due_date(runtime, worker, day_offset, expected_status):
    await set_due_date(runtime, worker, day_offset)

    response = await worker.post("/self-checks", build_self_check_body())

    assert response.status_code == expected_status


async def test_worker_without_a_due_date_has_no_self_check(factory, staff):
    worker = await factory.create_worker(staff, arrivalDate=None)

    assert get_rejection(await worker.post("/self-checks", build_self_check_body())) == (
        409,
        "self_check_not_open",
    )


async def test_self_check_needs_an_answer(worker):
    assert get_invalid_fields(await worker.post("/self-checks", build_self_check_body(answers={}))) == [
        "answers"
    ]


async def test_second_open_self_check_is_rejected(worker, self_check_path):
    assert get_rejection(await worker.post("/self-checks", build_self_check_body())) == (
        409,
        "duplicate_record",
    )


async def test_worker_changes_the_answers_before_the_meeting(worker, self_check_path):
    answers = {"health": {"hasProblem": True, "details": ""}}
    base_values = {"answers": build_self_check_body()["answers"]}

    updated = await worker.patch_json(self_check_path, {"answers": answers, "baseValues": base_values})

    assert updated["answers"] == answers


async def test_meeting_closes_the_self_check(staff, worker, self_check_path):
    await create_meeting(staff, worker.id, heldAt=format_relative_time())

    assert get_rejection(await worker.patch(self_check_path, {"language": "vi"})) == (
        409,
        "self_check_closed",
    )


async def test_backdated_meeting_leaves_the_self_check_open(staff, worker, self_check_path):
    await create_meeting(staff, worker.id, heldAt=format_relative_time(days=-3))

    assert (await staff.get_json(self_check_path))["meetingId"] is None


async def test_voiding_the_meeting_reopens_the_self_check(staff, worker, self_check_path):
    meeting = await create_meeting(staff, worker.id, heldAt=format_relative_time())

    await staff.patch_json(
        f"/meetings/{meeting['id']}", {"status": "voided", "correctionReason": "Wrong worker"}
    )

    assert (await staff.get_json(self_check_path))["meetingId"] is None


@pytest.mark.parametrize(("day_offset", "expected_count"), [(15, 0), (14, 1)])
async def test_worker_is_invited_once_when_the_self_check_opens(runtime, worker, day_offset, expected_count):
    await set_due_date(runtime, worker, day_offset)

    await run_job_to_completion(runtime, send_self_check_invitations)
    await run_job_to_completion(runtime, send_self_check_invitations)

    assert len(await list_notifications(worker, "self_check_open")) == expected_count


async def test_update_rejects_an_unknown_reader(worker, self_check_path):
    assert get_invalid_fields(await worker.patch(self_check_path, {"soleReaderId": str(uuid4())})) == [
        "soleReaderId"
    ]
