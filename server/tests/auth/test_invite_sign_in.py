import asyncio

import pytest

from otonari.auth.schemas import InviteSignInRequest
from otonari.auth.service import sign_in_with_invite
from otonari.core.runtime import open_transaction
from tests.support.clients import ApiClient, get_rejection
from tests.support.dates import shift_clock
from tests.support.factory import generate_email
from tests.support.records import create_worker_record
from tests.support.waiting import is_blocking_another_transaction, wait_until


def convert_to_full_width(text):
    return "".join(chr(ord(character) + 0xFEE0) for character in text)


@pytest.fixture
async def invite(staff):
    worker = await create_worker_record(staff)
    return await staff.post_json(f"/workers/{worker['id']}/invite")


async def redeem_code(client, code):
    return await client.post("/auth/invite", {"code": code})


@pytest.mark.parametrize(
    "respell_code",
    [
        str,
        str.lower,
        convert_to_full_width,
        lambda code: code.replace("-", " "),
        lambda code: code.replace("-", ""),
    ],
)
async def test_invite_code_signs_in_in_any_spelling(anonymous, invite, respell_code):
    response = await redeem_code(anonymous, respell_code(invite["inviteCode"]))

    assert response.json()["user"]["id"] == invite["userId"]


async def test_concurrent_redemptions_sign_in_once(anonymous, invite):
    responses = await asyncio.gather(*(redeem_code(anonymous, invite["inviteCode"]) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_invite_expires_after_30_days(anonymous, invite):
    with shift_clock(days=30, seconds=1):
        response = await redeem_code(anonymous, invite["inviteCode"])

    assert get_rejection(response) == (422, "invalid_invite_code")


async def test_new_invite_replaces_the_earlier_code(anonymous, staff, invite):
    await staff.post_json(f"/workers/{invite['userId']}/invite")

    assert get_rejection(await redeem_code(anonymous, invite["inviteCode"])) == (422, "invalid_invite_code")


async def test_new_invite_revokes_the_worker_tokens(staff, worker):
    await staff.post_json(f"/workers/{worker.id}/invite")

    assert (await worker.get("/me")).status_code == 401


async def test_invite_during_the_first_sign_in_resets_access(runtime, http_client, staff, invite):
    async with open_transaction(runtime) as transaction:
        session = await sign_in_with_invite(transaction, InviteSignInRequest(code=invite["inviteCode"]))
        new_invite = asyncio.create_task(staff.post_json(f"/workers/{invite['userId']}/invite"))
        await wait_until(lambda: is_blocking_another_transaction(transaction))
    await new_invite

    assert (await ApiClient(http_client, session.token).get("/me")).status_code == 401


async def test_staff_cannot_invite_a_worker_who_signs_in_by_email(factory, staff):
    worker = await factory.create_worker(staff, email=generate_email())

    assert get_rejection(await staff.post(f"/workers/{worker.id}/invite")) == (409, "recover_by_email")


async def test_staff_cannot_change_the_email_of_a_signed_in_worker(staff, worker):
    response = await staff.patch(f"/workers/{worker.id}", {"email": generate_email()})

    assert get_rejection(response) == (403, "email_owned_by_worker")
