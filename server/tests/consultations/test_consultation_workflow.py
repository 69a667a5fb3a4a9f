import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.consultations import build_consultation_body, build_reply_body, create_consultation
from tests.support.dates import format_relative_time
from tests.support.notifications import list_notifications

RESOLUTION = {"status": "resolved", "result": "The difference was paid.", "referredTo": "Labour office"}


@pytest.fixture
async def consultation(worker):
    return await create_consultation(worker, statementKeys=["short"])


@pytest.fixture
def path(consultation):
    return f"/consultations/{consultation['id']}"


async def test_notification_to_staff_omits_the_content(staff, consultation):
    [notification] = await list_notifications(staff, "consultation_created")

    assert notification["body"] == "Test worker is waiting for a reply."


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [({"message": " "}, "message"), ({"statementKeys": ["broken"]}, "statementKeys")],
)
async def test_invalid_content_names_the_field(worker, fields, invalid_field):
    response = await worker.post("/consultations", build_consultation_body(worker.id, **fields))

    assert get_invalid_fields(response) == [invalid_field]


async def test_inbox_lists_the_oldest_first(staff, worker, consultation):
    body = build_consultation_body(worker.id, channel="phone", receivedAt=format_relative_time(days=-1))
    phone_consultation = await staff.post_json("/consultations", body)

    assert await staff.get_items("/consultations", status="open") == [phone_consultation, consultation]


async def test_staff_must_name_the_channel(staff, worker):
    assert get_invalid_fields(await staff.post("/consultations", build_consultation_body(worker.id))) == [
        "channel"
    ]


async def test_count_omits_answered_consultations(staff, worker, consultation):
    await create_consultation(worker)

    await staff.post_json("/consultation-replies", build_reply_body(consultation))

    assert await staff.get_json("/consultations/counts") == {"open": 1}


async def test_staff_reply_reaches_the_worker(staff, worker, consultation, path):
    await staff.post_json("/consultation-replies", build_reply_body(consultation))

    assert (await worker.get_json(path))["status"] == "answered"
    assert len(await list_notifications(worker, "consultation_replied")) == 1


async def test_worker_sees_the_result_and_who_recorded_it(staff, worker, path):
    await staff.patch_json(path, RESOLUTION)

    assert (await worker.get_json(path)).items() >= (RESOLUTION | {"handledByName": "Test staff"}).items()


async def test_resolving_requires_a_result(staff, path):
    assert get_invalid_fields(await staff.patch(path, {"status": "resolved"})) == ["result"]


async def test_worker_cannot_record_a_result(worker, path):
    assert get_rejection(await worker.patch(path, RESOLUTION)) == (403, "forbidden")


async def test_worker_reply_reopens_a_resolved_consultation(staff, worker, consultation, path):
    await staff.patch_json(path, RESOLUTION)

    await worker.post_json("/consultation-replies", build_reply_body(consultation))

    assert (await staff.get_json(path))["status"] == "open"
