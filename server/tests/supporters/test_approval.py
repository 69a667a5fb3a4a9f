from uuid import uuid4

import pytest

from tests.support.clients import get_invalid_fields, get_rejection, list_ids
from tests.support.notifications import list_notifications

REVIEW_BODY = {"note": "Driving licence, in person"}


@pytest.fixture
async def applicant(factory, admin):
    invite = await admin.post_json("/invites", {"role": "supporter", "displayName": uuid4().hex})
    return await factory.sign_in(invite["userId"])


async def find_supporter_ids(client, supporter, **params):
    return await list_ids(client, "/supporters", search=supporter.user["displayName"], **params)


async def test_invited_supporter_is_listed_as_pending(admin, applicant):
    assert await find_supporter_ids(admin, applicant, approvalStatus="pending") == [applicant.id]


async def test_staff_do_not_see_an_unapproved_supporter(staff, applicant):
    assert await find_supporter_ids(staff, applicant) == []


async def test_staff_see_only_name_area_and_languages_after_approval(admin, staff, applicant):
    await applicant.patch_json(
        f"/supporters/{applicant.id}", {"area": "Toon", "languages": ["ja", "vi", "ja"]}
    )

    await admin.post_json(f"/supporters/{applicant.id}/approve", REVIEW_BODY)

    name = applicant.user["displayName"]
    assert await staff.get_items("/supporters", search=name) == [
        {
            "id": applicant.id,
            "displayName": name,
            "area": "Toon",
            "languages": ["ja", "vi"],
            "approvalStatus": "approved",
        }
    ]


async def test_approval_requires_a_note(admin, applicant):
    assert get_invalid_fields(await admin.post(f"/supporters/{applicant.id}/approve", {"note": " "})) == [
        "note"
    ]


async def test_approval_records_the_note_and_the_admin(admin, applicant):
    profile = await admin.post_json(f"/supporters/{applicant.id}/approve", REVIEW_BODY)

    assert (profile["reviewNote"], profile["reviewedByName"]) == (REVIEW_BODY["note"], "Test admin")


async def test_approval_notifies_the_supporter(admin, applicant):
    await admin.post_json(f"/supporters/{applicant.id}/approve", REVIEW_BODY)

    assert len(await list_notifications(applicant, "supporter_approved")) == 1


async def test_application_notifies_the_admin_once(admin, applicant):
    await applicant.patch_json(f"/supporters/{applicant.id}", {"area": "Toon"})
    await applicant.patch_json(f"/supporters/{applicant.id}", {"area": "Iyo"})

    assert len(await list_notifications(admin, "supporter_applied")) == 1


async def test_rejected_supporter_sees_the_status_without_the_reason(admin, applicant):
    await admin.post_json(f"/supporters/{applicant.id}/reject", {"note": "Identity unconfirmed"})

    profile = await applicant.get_json(f"/supporters/{applicant.id}")

    assert (profile["approvalStatus"], profile.get("reviewNote")) == ("rejected", None)


async def test_revocation_clears_the_approved_flag(admin, supporter):
    await admin.post_json(f"/supporters/{supporter.id}/revoke", REVIEW_BODY)

    assert (await supporter.get_json("/me"))["approved"] is False


async def test_late_rejection_does_not_undo_an_approval(admin, supporter):
    response = await admin.post(f"/supporters/{supporter.id}/reject", REVIEW_BODY)

    assert get_rejection(response) == (409, "approval_status_changed")


async def test_supporter_list_continues_from_its_cursor(factory, staff):
    prefix = uuid4().hex
    await factory.create_user("supporter", display_name=f"{prefix} A")
    second_supporter = await factory.create_user("supporter", display_name=f"{prefix} B")

    first_page = await staff.get_json("/supporters", search=prefix, limit=1)

    assert await list_ids(staff, "/supporters", search=prefix, cursor=first_page["nextCursor"]) == [
        second_supporter.id
    ]
