from datetime import timedelta
from uuid import UUID

import pytest

from otonari.accompany_requests.jobs import escalate_unanswered_requests
from otonari.accompany_requests.models import AccompanyRequest
from otonari.core.runtime import open_transaction
from tests.support.buddies import build_accompany_body, build_visit_body
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications

ACCEPTED = {"status": "accepted"}


def get_record_id(path):
    return path.rpartition("/")[2]


async def run_escalation_after(runtime, request_path, hours):
    async with open_transaction(runtime) as transaction:
        request = await transaction.get_one(AccompanyRequest, UUID(get_record_id(request_path)))
        request.created_at -= timedelta(hours=hours)
    await run_job_to_completion(runtime, escalate_unanswered_requests)


async def test_acceptance_pushes_a_notification_to_the_worker(runtime, worker, supporter, request_path):
    await supporter.patch_json(request_path, ACCEPTED)

    assert [push.title for push in runtime.gateways.push.list_pushes(worker.id)] == [
        "Your request was accepted"
    ]


async def test_replayed_request_notifies_the_supporter_once(worker, supporter, pair_path):
    for _ in range(2):
        await worker.post("/accompany-requests", build_accompany_body(), headers={"Idempotency-Key": "key"})

    assert len(await list_notifications(supporter, "accompany_requested")) == 1


async def test_request_needs_an_active_buddy(worker):
    assert get_rejection(await worker.post("/accompany-requests", build_accompany_body())) == (
        409,
        "no_buddy",
    )


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [({"purposeKey": None}, "purpose"), ({"date": None}, "date"), ({"date": "2020-01-01T10:00:00Z"}, "date")],
)
async def test_invalid_request_names_the_field(worker, pair_path, fields, invalid_field):
    response = await worker.post("/accompany-requests", build_accompany_body(**fields))

    assert get_invalid_fields(response) == [invalid_field]


async def test_worker_cannot_accept_own_request(worker, request_path):
    assert get_rejection(await worker.patch(request_path, ACCEPTED)) == (403, "forbidden")


async def test_late_acceptance_does_not_undo_a_cancellation(worker, supporter, request_path):
    await worker.patch_json(request_path, {"status": "cancelled"})

    assert get_rejection(await supporter.patch(request_path, ACCEPTED)) == (409, "accompany_request_changed")


async def test_cancellation_by_the_supporter_notifies_the_worker(worker, supporter, request_path):
    await supporter.patch_json(request_path, ACCEPTED)

    await supporter.patch_json(request_path, {"status": "cancelled"})

    assert len(await list_notifications(worker, "accompany_cancelled")) == 1


async def test_ending_the_pair_declines_a_pending_request(worker, pair_path, request_path):
    await worker.patch_json(pair_path, {"status": "ended"})

    assert (await worker.get_json(request_path))["status"] == "declined"


async def test_ending_the_pair_cancels_an_accepted_request(worker, supporter, pair_path, request_path):
    await supporter.patch_json(request_path, ACCEPTED)

    await worker.patch_json(pair_path, {"status": "ended"})

    assert (await worker.get_json(request_path))["status"] == "cancelled"


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 0), (24, 1)])
async def test_request_reaches_the_staff_inbox_after_24_hours(
    runtime, staff, request_path, hours, expected_count
):
    await run_escalation_after(runtime, request_path, hours)

    assert len(await staff.get_items("/accompany-requests", isEscalated=True)) == expected_count


async def test_escalation_notifies_the_assigned_staff_member_once(runtime, staff, request_path):
    await run_escalation_after(runtime, request_path, hours=25)
    await run_escalation_after(runtime, request_path, hours=25)

    assert len(await list_notifications(staff, "accompany_escalated")) == 1


async def test_answered_request_is_not_escalated(runtime, staff, supporter, request_path):
    await supporter.patch_json(request_path, ACCEPTED)

    await run_escalation_after(runtime, request_path, hours=25)

    assert await list_notifications(staff, "accompany_escalated") == []


async def test_visit_log_completes_its_request(worker, supporter, request_path):
    request = await supporter.patch_json(request_path, ACCEPTED)

    await supporter.post_json("/visit-logs", build_visit_body(worker.id, requestId=request["id"]))

    assert (await worker.get_json(request_path))["status"] == "done"


async def test_visit_log_cannot_complete_a_pending_request(worker, supporter, request_path):
    response = await supporter.post(
        "/visit-logs", build_visit_body(worker.id, requestId=get_record_id(request_path))
    )

    assert get_rejection(response) == (409, "accompany_request_changed")


async def test_visit_cannot_be_in_the_future(worker, supporter, pair_path):
    response = await supporter.post("/visit-logs", build_visit_body(worker.id, date=format_relative_date(1)))

    assert get_invalid_fields(response) == ["date"]


async def test_former_buddy_cannot_log_a_visit(worker, supporter, pair_path):
    await worker.patch_json(pair_path, {"status": "ended"})

    assert get_rejection(await supporter.post("/visit-logs", build_visit_body(worker.id))) == (
        404,
        "not_paired",
    )
