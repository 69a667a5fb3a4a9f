import asyncio
from collections import Counter

from tests.support.clients import get_rejection
from tests.support.dates import shift_clock
from tests.support.lessons import create_lesson


def get_join_path(lesson):
    return f"/lessons/{lesson['id']}/join"


async def test_full_lesson_rejects_a_further_worker(factory, staff, worker):
    lesson = await create_lesson(staff, await factory.create_worker(staff), capacity=1)

    response = await worker.post(get_join_path(lesson))

    assert (response.status_code, response.json()["message"]) == (409, "Lesson full")


async def test_exactly_one_of_twenty_concurrent_enrollments_fills_the_lesson(factory, staff, worker):
    lesson = await create_lesson(staff, worker, capacity=2)
    workers = [await factory.create_worker(staff) for _ in range(20)]

    responses = await asyncio.gather(*(client.post(get_join_path(lesson)) for client in workers))

    assert Counter(map(get_rejection, responses)) == {(200, None): 1, (409, "lesson_full"): 19}
    assert len((await staff.get_json(f"/lessons/{lesson['id']}"))["workerIds"]) == 2


async def test_concurrent_requests_of_one_worker_create_one_enrollment(staff, worker):
    lesson = await create_lesson(staff, capacity=1)

    results = await asyncio.gather(*(worker.post_json(get_join_path(lesson)) for _ in range(2)))

    assert [result["enrollmentCount"] for result in results] == [1, 1]


async def test_cancelled_enrollment_frees_capacity(factory, staff, worker):
    lesson = await create_lesson(staff, worker, capacity=1)
    other_worker = await factory.create_worker(staff)

    await worker.delete(get_join_path(lesson))

    assert (await other_worker.post_json(get_join_path(lesson)))["workerIds"] == [other_worker.id]


async def test_cancelling_without_an_enrollment_changes_nothing(factory, staff, worker):
    lesson = await create_lesson(staff, await factory.create_worker(staff))

    response = await worker.delete(get_join_path(lesson))

    assert response.json()["enrollmentCount"] == 1


async def test_worker_sees_the_count_but_no_other_worker(factory, staff, worker):
    other_worker = await factory.create_worker(staff)
    await create_lesson(staff, other_worker, worker)

    response = await worker.get("/lessons")

    assert response.json()["items"][0]["enrollmentCount"] == 2
    assert other_worker.id not in response.text


async def test_teacher_sees_the_names_of_enrolled_workers(staff, worker, supporter):
    await create_lesson(staff, worker, teacherId=supporter.id)

    [lesson] = await supporter.get_items("/lessons")

    assert lesson["enrollments"] == [{"workerId": worker.id, "workerName": "Test worker", "attendedAt": None}]


async def test_ended_lesson_rejects_enrollment(staff, worker):
    lesson = await create_lesson(staff)

    with shift_clock(days=2):
        response = await worker.post(get_join_path(lesson))

    assert get_rejection(response) == (409, "lesson_ended")


async def test_cancelled_lesson_rejects_enrollment(staff, worker):
    lesson = await create_lesson(staff)
    await staff.post_json(f"/lessons/{lesson['id']}/cancel", {})

    response = await worker.post(get_join_path(lesson))

    assert get_rejection(response) == (409, "lesson_cancelled")
