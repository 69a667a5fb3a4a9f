import asyncio

from tests.support.accounts import read_latest_code
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.factory import generate_email


async def request_code(client, mail_gateway, email):
    """Return the request body that confirms `email`."""
    await client.post_json("/me/email-code", {"email": email})
    return {"email": email, "code": read_latest_code(mail_gateway, email)}


async def confirm_email(client, body):
    return await client.request("PUT", "/me/email", json=body)


async def test_code_sent_to_the_new_address_changes_the_email(worker, mail_gateway):
    body = await request_code(worker, mail_gateway, generate_email())

    await confirm_email(worker, body)

    assert (await worker.get_json("/me"))["email"] == body["email"]


async def test_email_cannot_be_set_without_a_code(worker):
    assert get_invalid_fields(await worker.patch("/me", {"email": generate_email()})) == ["email"]


async def test_code_does_not_confirm_another_address(worker, mail_gateway):
    body = await request_code(worker, mail_gateway, generate_email())

    response = await confirm_email(worker, body | {"email": generate_email()})

    assert get_rejection(response) == (422, "invalid_email_code")


async def test_code_does_not_work_for_another_user(staff, worker, mail_gateway):
    body = await request_code(staff, mail_gateway, generate_email())

    assert get_rejection(await confirm_email(worker, body)) == (422, "invalid_email_code")


async def test_email_change_code_does_not_sign_in(anonymous, staff, worker, mail_gateway):
    body = await request_code(worker, mail_gateway, staff.user["email"])

    assert get_rejection(await anonymous.post("/auth/verify", body)) == (422, "invalid_email_code")


async def test_address_in_use_is_rejected_only_after_its_code(staff, worker, mail_gateway):
    body = await request_code(worker, mail_gateway, staff.user["email"])

    assert get_rejection(await confirm_email(worker, body)) == (422, "email_in_use")


async def test_code_requests_are_limited_per_user(worker):
    responses = await asyncio.gather(
        *(worker.post("/me/email-code", {"email": generate_email()}) for _ in range(20))
    )

    assert sorted(response.status_code for response in responses) == [204] * 10 + [429] * 10
