import pytest
import socketio
from jose import jwt

from tests.support.clients import ApiClient
from tests.support.dates import shift_clock


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 401)])
async def test_staff_token_lasts_30_days(staff, day_count, expected_status):
    with shift_clock(days=day_count):
        assert (await staff.get("/me")).status_code == expected_status


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (91, 401)])
async def test_worker_token_lasts_90_days(worker, day_count, expected_status):
    with shift_clock(days=day_count):
        assert (await worker.get("/me")).status_code == expected_status


async def test_refresh_extends_the_token_expiry(http_client, staff):
    with shift_clock(days=20):
        session = await staff.post_json("/auth/refresh")

    with shift_clock(days=45):
        assert (await ApiClient(http_client, **session).get("/me")).status_code == 200


async def test_token_signed_with_another_key_is_rejected(http_client, staff):
    token = jwt.encode(jwt.get_unverified_claims(staff.token), "another-key", "HS256")

    assert (await ApiClient(http_client, token).get("/me")).status_code == 401


async def test_logout_revokes_the_token(staff):
    await staff.post_json("/auth/logout")

    assert (await staff.get("/me")).status_code == 401


async def test_logout_disconnects_the_socket(staff, connect_socket):
    staff_socket = await connect_socket(staff)

    await staff.post_json("/auth/logout")

    assert await staff_socket.wait_for_event("disconnect") == "server disconnect"


async def test_socket_without_a_token_is_rejected(anonymous, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(anonymous)
