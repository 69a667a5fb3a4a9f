"""The production RoomGateway. e2e/relay checks its TURN credentials against coturn."""

from datetime import datetime, timedelta

import pytest
import time_machine

from otonari.gateways.room import SelfHostedRoomGateway
from tests.support.attachments import MP4_BYTES, upload_file
from tests.support.clients import get_rejection
from tests.support.lessons import create_join_link

TURN_SETTINGS = {"turn_urls": "turn:127.0.0.1:3478 turns:127.0.0.1:5349", "turn_secret": "s" * 32}


@pytest.fixture(autouse=True)
def install_production_gateway(runtime, monkeypatch):
    gateway = SelfHostedRoomGateway(runtime.settings.model_copy(update=TURN_SETTINGS))
    monkeypatch.setattr(runtime.gateways.room, "create_join_link", gateway.create_join_link)


@pytest.fixture
async def link(staff, worker, lesson):
    await upload_file(staff, "lesson", lesson["id"], MP4_BYTES, "film.mp4")
    return await create_join_link(worker, lesson)


async def test_room_without_a_video_has_no_stream(staff, worker, task):
    await upload_file(staff, "task", task["id"])

    assert (await create_join_link(worker, task))["streamUrl"] is None


async def test_stream_is_the_latest_video_of_the_task(anonymous, staff, worker, task):
    await upload_file(staff, "task", task["id"], MP4_BYTES, "old.mp4")
    await upload_file(staff, "task", task["id"], MP4_BYTES + b"new", "new.mp4")

    response = await anonymous.get((await create_join_link(worker, task))["streamUrl"])

    assert response.content == MP4_BYTES + b"new"


async def test_stream_serves_a_byte_range(anonymous, link):
    response = await anonymous.get(link["streamUrl"], headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, MP4_BYTES[10:20])


async def test_stream_rejects_an_expired_link(anonymous, link):
    with time_machine.travel(datetime.fromisoformat(link["expiresAt"]) + timedelta(seconds=2)):
        response = await anonymous.get(link["streamUrl"])

    assert get_rejection(response) == (403, "join_link_invalid")


async def test_stream_rejects_a_session_token(anonymous, worker):
    response = await anonymous.get("/rooms/stream", params={"token": worker.token})

    assert get_rejection(response) == (403, "join_link_invalid")


async def test_stream_rejects_a_worker_who_cancelled_the_enrollment(anonymous, worker, lesson, link):
    await worker.delete(f"/lessons/{lesson['id']}/join")

    assert (await anonymous.get(link["streamUrl"])).status_code == 404


async def test_turn_username_contains_the_expiry_and_the_user(worker, link):
    expiry_timestamp = int(datetime.fromisoformat(link["expiresAt"]).timestamp())

    assert [server["username"] for server in link["iceServers"]] == [f"{expiry_timestamp}:{worker.id}"]
