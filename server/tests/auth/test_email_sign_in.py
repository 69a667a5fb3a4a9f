import pytest

from tests.support.accounts import read_latest_code
from tests.support.clients import get_rejection
from tests.support.dates import shift_clock
from tests.support.factory import generate_email

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
def email(staff):
    return staff.user["email"]


@pytest.fixture
def request_code(anonymous, mail_gateway):
    async def request_code_for(email):
        await anonymous.post_json("/auth/email-code", {"email": email})
        return read_latest_code(mail_gateway, email)

    return request_code_for


async def verify_code(client, email, code):
    return await client.post("/auth/verify", {"email": email, "code": code})


async def test_mailed_code_signs_in(anonymous, staff, email, request_code):
    response = await verify_code(anonymous, email, await request_code(email))

    assert response.json()["user"]["id"] == staff.id


async def test_sign_in_ignores_email_case_and_code_width(anonymous, email, request_code):
    code = await request_code(email)

    response = await verify_code(anonymous, f" {email.upper()} ", code.translate(FULL_WIDTH_DIGITS))

    assert response.status_code == 200


async def test_code_is_single_use(anonymous, email, request_code):
    code = await request_code(email)
    await verify_code(anonymous, email, code)

    assert get_rejection(await verify_code(anonymous, email, code)) == (422, "invalid_email_code")


async def test_code_expires_after_ten_minutes(anonymous, email, request_code):
    code = await request_code(email)

    with shift_clock(minutes=10, seconds=1):
        response = await verify_code(anonymous, email, code)

    assert get_rejection(response) == (422, "invalid_email_code")


async def test_code_is_valid_only_for_its_address(anonymous, admin, email, request_code):
    response = await verify_code(anonymous, admin.user["email"], await request_code(email))

    assert get_rejection(response) == (422, "invalid_email_code")


async def test_unknown_email_receives_the_same_response(anonymous, email):
    known = await anonymous.post("/auth/email-code", {"email": email})
    unknown = await anonymous.post("/auth/email-code", {"email": generate_email()})

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


async def test_wrong_guesses_count_across_resends(anonymous, email, request_code):
    await request_code(email)
    for _ in range(5):
        await verify_code(anonymous, email, "wrong")

    response = await verify_code(anonymous, email, await request_code(email))

    assert get_rejection(response) == (429, "rate_limited")


async def test_guess_limit_ends_with_its_window(anonymous, email, request_code):
    for _ in range(6):
        await verify_code(anonymous, email, "wrong")

    with shift_clock(minutes=31):
        response = await verify_code(anonymous, email, await request_code(email))

    assert response.status_code == 200


async def test_one_address_can_request_codes_for_100_workers(anonymous):
    responses = [await anonymous.post("/auth/email-code", {"email": generate_email()}) for _ in range(100)]

    assert {response.status_code for response in responses} == {204}


async def test_code_email_follows_accept_language(anonymous, email, mail_gateway):
    await anonymous.post("/auth/email-code", {"email": email}, headers={"Accept-Language": "ja-JP,en;q=0.8"})

    assert mail_gateway.list_emails(email)[0].subject == "Otonari 確認コード"
