import pytest

from tests.support.accounts import delete_account, read_latest_code
from tests.support.clients import ApiClient, get_rejection
from tests.support.factory import generate_email
from tests.support.records import create_worker_record


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
async def invite_code(staff, email):
    record = await create_worker_record(staff, email=email)
    return (await staff.post_json(f"/workers/{record['id']}/invite"))["inviteCode"]


@pytest.fixture
async def invited_worker(anonymous, factory, invite_code):
    return ApiClient(factory.http_client, **await anonymous.post_json("/auth/invite", {"code": invite_code}))


async def test_invite_sign_in_marks_the_staff_entered_email_unconfirmed(invited_worker, email):
    account = await invited_worker.get_json("/me")

    assert (account["email"], account["unconfirmedEmail"]) == (None, email)


async def test_unconfirmed_email_receives_no_sign_in_code(anonymous, invited_worker, email, mail_gateway):
    await anonymous.post_json("/auth/email-code", {"email": email})

    assert mail_gateway.list_emails(email) == []


async def test_code_requested_before_the_invite_sign_in_is_rejected(
    anonymous, invite_code, email, mail_gateway
):
    await anonymous.post_json("/auth/email-code", {"email": email})
    await anonymous.post_json("/auth/invite", {"code": invite_code})

    response = await anonymous.post(
        "/auth/verify", {"email": email, "code": read_latest_code(mail_gateway, email)}
    )

    assert get_rejection(response) == (422, "invalid_email_code")


async def test_worker_confirms_the_email_by_code(invited_worker, email, mail_gateway):
    await invited_worker.post_json("/me/email-code", {"email": email})
    body = {"email": email, "code": read_latest_code(mail_gateway, email)}

    account = (await invited_worker.request("PUT", "/me/email", json=body)).json()

    assert (account["email"], account["unconfirmedEmail"]) == (email, None)


async def test_worker_removes_the_unconfirmed_email(invited_worker):
    response = await invited_worker.patch("/me", {"email": None})

    assert response.json()["unconfirmedEmail"] is None


async def test_account_deletion_erases_the_unconfirmed_email(factory, invited_worker):
    await delete_account(invited_worker)

    assert (await factory.sign_in(invited_worker.id)).user["unconfirmedEmail"] is None
