import pytest

from tests.support.accounts import reset_access
from tests.support.attachments import upload_file
from tests.support.briefings import SITTING, build_signature_body, create_briefing
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date

PAPER = {"signatureMethod": "paper", "signaturePath": None}


@pytest.fixture
async def briefing_id(staff, worker):
    return (await create_briefing(staff, worker.id))["id"]


async def post_signature(client, briefing_id, **fields):
    return await client.post(f"/briefings/{briefing_id}/signature", build_signature_body(**fields))


async def test_worker_signs_on_screen(staff, worker, briefing_id):
    await post_signature(worker, briefing_id, signaturePath="M1 2L3 4")

    briefing = await staff.get_json(f"/briefings/{briefing_id}")

    assert (briefing["signaturePath"], briefing["signedOn"]) == ("M1 2L3 4", format_relative_date(0))


async def test_signed_briefing_rejects_an_update(staff, worker, briefing_id):
    await post_signature(worker, briefing_id)

    assert get_rejection(await staff.patch(f"/briefings/{briefing_id}", {"language": "ja"})) == (
        409,
        "briefing_locked",
    )


async def test_signed_briefing_rejects_a_second_signature(staff, worker, briefing_id):
    await post_signature(worker, briefing_id)

    assert get_rejection(await post_signature(staff, briefing_id)) == (409, "briefing_locked")


@pytest.mark.parametrize("changes", [{"topics": ["filings"]}, {"sittings": [SITTING | {"end": "18:00"}]}])
async def test_signature_of_outdated_content_is_rejected(staff, worker, briefing_id, changes):
    await staff.patch_json(f"/briefings/{briefing_id}", changes)

    assert get_rejection(await post_signature(worker, briefing_id)) == (409, "briefing_changed")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"signaturePath": None}, "signaturePath"),
        ({"signaturePath": 'M1 2L3 4"/><b>'}, "signaturePath"),
        ({"signedOn": format_relative_date(2)}, "signedOn"),
        ({"signedOn": format_relative_date(-3)}, "signedOn"),
    ],
)
async def test_invalid_signature_is_rejected(worker, briefing_id, fields, expected_field):
    assert get_invalid_fields(await post_signature(worker, briefing_id, **fields)) == [expected_field]


async def test_paper_signature_needs_the_signed_sheet(staff, briefing_id):
    assert get_rejection(await post_signature(staff, briefing_id, **PAPER)) == (409, "signed_sheet_missing")


async def test_worker_cannot_record_a_paper_signature(staff, worker, briefing_id):
    await upload_file(staff, "briefing", briefing_id)

    assert get_rejection(await post_signature(worker, briefing_id, **PAPER)) == (403, "forbidden")


async def test_paper_signature_locks_the_signed_sheet(staff, briefing_id):
    sheet = await upload_file(staff, "briefing", briefing_id)
    await staff.post_json(f"/briefings/{briefing_id}/signature", build_signature_body(**PAPER))

    response = await staff.delete(f"/attachments/{sheet['id']}")

    assert response.status_code == 403


async def test_signature_records_an_earlier_access_reset(factory, staff, worker, briefing_id):
    new_session = await reset_access(factory, staff, worker)

    response = await post_signature(new_session, briefing_id)

    assert response.json()["accessResetAt"] is not None


async def test_signature_omits_a_later_access_reset(factory, staff, worker, briefing_id):
    await post_signature(worker, briefing_id)

    await reset_access(factory, staff, worker)

    assert (await staff.get_json(f"/briefings/{briefing_id}"))["accessResetAt"] is None
