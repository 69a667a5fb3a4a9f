import pytest

from tests.support.clients import get_rejection
from tests.support.factory import generate_email


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
async def invite(admin, email):
    """The newest listed invite, with its code."""
    issued_invite = await admin.post_json(
        "/invites", {"role": "supporter", "displayName": "Abe", "email": email}
    )
    [listed_invite] = await admin.get_items("/invites", limit=1)
    return issued_invite | listed_invite


async def redeem_invite(anonymous, invite):
    return await anonymous.post("/auth/invite", {"code": invite["inviteCode"]})


async def list_invited_user_ids(admin):
    return [item["userId"] for item in await admin.get_items("/invites")]


async def test_used_invite_is_not_listed(anonymous, admin, invite):
    await redeem_invite(anonymous, invite)

    assert invite["userId"] not in await list_invited_user_ids(admin)


async def test_list_omits_worker_invites(admin, staff, worker):
    await staff.post_json(f"/workers/{worker.id}/invite")

    assert worker.id not in await list_invited_user_ids(admin)


async def test_resend_mails_the_new_code(admin, invite, email, mail_gateway):
    new_invite = await admin.post_json(f"/users/{invite['userId']}/invite")

    assert new_invite["inviteCode"] in mail_gateway.list_emails(email)[0].body


async def test_resend_invalidates_the_previous_code(anonymous, admin, invite):
    await admin.post_json(f"/users/{invite['userId']}/invite")

    assert get_rejection(await redeem_invite(anonymous, invite)) == (422, "invalid_invite_code")


async def test_revoked_code_does_not_sign_in(anonymous, admin, invite):
    await admin.delete(f"/invites/{invite['id']}")

    assert get_rejection(await redeem_invite(anonymous, invite)) == (422, "invalid_invite_code")


async def test_revocation_also_prevents_sign_in_by_email(anonymous, admin, invite, email, mail_gateway):
    await admin.delete(f"/invites/{invite['id']}")
    emails_before = mail_gateway.list_emails(email)

    await anonymous.post_json("/auth/email-code", {"email": email})

    assert mail_gateway.list_emails(email) == emails_before


async def test_revoking_a_recovery_invite_keeps_the_account(factory, admin):
    supporter = await factory.create_user("supporter", email=None)
    await admin.post_json(f"/users/{supporter.id}/invite")
    [invite] = await admin.get_items("/invites", limit=1)

    await admin.delete(f"/invites/{invite['id']}")

    assert (await admin.get_json(f"/users/{supporter.id}"))["isActive"]
