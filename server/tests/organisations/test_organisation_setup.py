import pytest

from tests.support.clients import get_invalid_fields
from tests.support.factory import generate_email


@pytest.fixture
async def org_id(admin):
    return (await admin.post_json("/organisations", {"name": "Dogo Hotel"}))["id"]


async def invite_user(admin, role, **fields):
    return await admin.post_json("/invites", {"role": role, "displayName": "Aya Ito", **fields})


async def test_first_staff_member_becomes_the_support_lead(admin, org_id):
    first_invite = await invite_user(admin, "staff", orgId=org_id)
    await invite_user(admin, "staff", orgId=org_id)

    organisation = await admin.get_json(f"/organisations/{org_id}")

    assert organisation["supportLeadId"] == first_invite["userId"]


async def test_staff_invite_requires_an_organisation(admin):
    response = await admin.post("/invites", {"role": "staff", "displayName": "Aya Ito"})

    assert get_invalid_fields(response) == ["orgId"]


async def test_invited_supporter_starts_unapproved(anonymous, admin):
    invite = await invite_user(admin, "supporter")

    session = await anonymous.post_json("/auth/invite", {"code": invite["inviteCode"]})

    assert session["user"]["approved"] is False


async def test_invite_code_is_mailed_to_the_invitee(admin, mail_gateway):
    email = generate_email()

    invite = await invite_user(admin, "supporter", email=email)

    assert invite["inviteCode"] in mail_gateway.list_emails(email)[0].body
