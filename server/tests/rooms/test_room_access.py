import pytest

from tests.support.clients import ApiClient, get_rejection
from tests.support.dates import shift_clock
from tests.support.lessons import create_join_link


async def request_join_link(client, room):
    return await client.post(f"/rooms/{room['videoRoomId']}/join")


@pytest.mark.parametrize(("minutes", "expected_status"), [(-6, 409), (-4, 200), (49, 200), (51, 409)])
async def test_lesson_room_is_open_from_ten_minutes_before_until_the_end(
    worker, lesson, minutes, expected_status
):
    with shift_clock(minutes=minutes):
        response = await request_join_link(worker, lesson)

    assert response.status_code == expected_status


async def test_lesson_room_rejects_a_worker_without_an_enrollment(factory, staff, lesson):
    response = await request_join_link(await factory.create_worker(staff), lesson)

    assert response.status_code == 404


async def test_lesson_room_rejects_staff_who_do_not_teach_it(factory, staff, lesson):
    response = await request_join_link(await factory.create_colleague(staff), lesson)

    assert response.status_code == 404


async def test_task_room_accepts_any_staff_of_the_organisation(factory, staff, task):
    response = await request_join_link(await factory.create_colleague(staff), task)

    assert response.status_code == 200


async def test_task_room_rejects_another_worker_of_the_organisation(factory, staff, task):
    response = await request_join_link(await factory.create_worker(staff), task)

    assert response.status_code == 404


async def test_room_of_a_done_task_is_closed(staff, worker, task):
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    assert get_rejection(await request_join_link(worker, task)) == (409, "room_closed")


async def test_join_token_is_not_a_session_token(http_client, worker, task):
    link = await create_join_link(worker, task)

    response = await ApiClient(http_client, link["token"]).get("/me")

    assert response.status_code == 401


async def test_fake_gateway_links_to_the_test_stream(anonymous, worker, task):
    link = await create_join_link(worker, task)

    response = await anonymous.get(link["streamUrl"])

    assert (response.status_code, response.headers["content-type"]) == (200, "video/mp4")
