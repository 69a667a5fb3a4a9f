from datetime import datetime

import pytest

from otonari.lessons.jobs import notify_open_rooms
from tests.support.attachments import send_upload, upload_file
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_time, shift_clock
from tests.support.jobs import run_job_to_completion
from tests.support.lessons import build_lesson_body, create_lesson, create_open_lesson
from tests.support.notifications import list_notifications


async def test_series_has_one_lesson_a_week(staff):
    await create_lesson(staff, weekCount=3)

    start_times = [datetime.fromisoformat(item["startsAt"]) for item in await staff.get_items("/lessons")]

    assert [(start_time - start_times[0]).days for start_time in start_times] == [0, 7, 14]


async def test_replayed_request_creates_the_series_once(staff):
    body = build_lesson_body(staff, weekCount=2)

    await staff.post("/lessons", body, headers={"Idempotency-Key": "key"})
    await staff.post("/lessons", body, headers={"Idempotency-Key": "key"})

    assert len(await staff.get_items("/lessons")) == 2


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("capacity", 0),
        ("capacity", 16),
        ("durationMin", 241),
        ("weekCount", 27),
        ("startsAt", "2020-04-01T10:00:00+09:00"),
    ],
)
async def test_create_rejects_a_value_out_of_range(staff, field, value):
    response = await staff.post("/lessons", build_lesson_body(staff, **{field: value}))

    assert get_invalid_fields(response) == [field]


async def test_unapproved_supporter_cannot_teach(factory, staff):
    teacher = await factory.create_user("supporter", approved=False)

    response = await staff.post("/lessons", build_lesson_body(staff, teacherId=teacher.id))

    assert get_invalid_fields(response) == ["teacherId"]


async def test_staff_of_another_organisation_cannot_teach(factory, staff):
    lesson = await create_lesson(staff)

    response = await staff.patch(f"/lessons/{lesson['id']}", {"teacherId": (await factory.create_staff()).id})

    assert get_invalid_fields(response) == ["teacherId"]


async def test_supporter_sees_only_the_lessons_they_teach(staff, supporter):
    await create_lesson(staff)
    lesson = await create_lesson(staff, teacherId=supporter.id)

    assert [item["id"] for item in await supporter.get_items("/lessons")] == [lesson["id"]]


async def test_teacher_of_a_series_is_notified_once(staff, supporter):
    await create_lesson(staff, teacherId=supporter.id, weekCount=4)

    assert len(await list_notifications(supporter, "lesson_assigned")) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_counts"), [(49, [1, 0]), (51, [0, 1])])
async def test_lesson_is_upcoming_until_it_ends(staff, elapsed_minutes, expected_counts):
    await create_open_lesson(staff, durationMin=45)

    with shift_clock(minutes=elapsed_minutes):
        counts = [len(await staff.get_items("/lessons", period=period)) for period in ("upcoming", "past")]

    assert counts == expected_counts


async def test_capacity_cannot_drop_below_the_enrollment_count(factory, staff, worker):
    lesson = await create_lesson(staff, worker, await factory.create_worker(staff))

    response = await staff.patch(f"/lessons/{lesson['id']}", {"capacity": 1})

    assert get_invalid_fields(response) == ["capacity"]


async def test_rescheduling_notifies_enrolled_workers(staff, worker):
    lesson = await create_lesson(staff, worker)

    await staff.patch_json(f"/lessons/{lesson['id']}", {"startsAt": format_relative_time(days=3)})

    [notification] = await list_notifications(worker, "lesson_rescheduled")
    assert notification["body"].startswith("Conversation lesson")


async def test_cancelling_notifies_enrolled_workers(staff, worker):
    lesson = await create_lesson(staff, worker)

    await staff.post_json(f"/lessons/{lesson['id']}/cancel", {})

    assert len(await list_notifications(worker, "lesson_cancelled")) == 1


@pytest.mark.parametrize(("includes_later_weeks", "last_status"), [(False, "scheduled"), (True, "cancelled")])
async def test_cancelling_the_second_week_of_a_series(staff, includes_later_weeks, last_status):
    await create_lesson(staff, weekCount=3)
    lesson = (await staff.get_items("/lessons"))[1]

    await staff.post_json(f"/lessons/{lesson['id']}/cancel", {"includesLaterWeeks": includes_later_weeks})

    statuses = [item["status"] for item in await staff.get_items("/lessons")]
    assert statuses == ["scheduled", "cancelled", last_status]


async def test_cancelled_lesson_cannot_be_edited(staff):
    lesson = await create_lesson(staff)
    await staff.post_json(f"/lessons/{lesson['id']}/cancel", {})

    response = await staff.patch(f"/lessons/{lesson['id']}", {"capacity": 3})

    assert get_rejection(response) == (409, "lesson_cancelled")


async def test_repeated_job_announces_an_open_room_once(runtime, staff, worker):
    await create_lesson(staff, worker)
    lesson = await create_open_lesson(staff, worker)

    await run_job_to_completion(runtime, notify_open_rooms)
    await run_job_to_completion(runtime, notify_open_rooms)

    notifications = await list_notifications(worker, "lesson_open")
    assert [item["params"] for item in notifications] == [{"lessonId": lesson["id"]}]


async def test_worker_reads_the_material_that_the_teacher_attached(staff, worker, supporter):
    lesson = await create_lesson(staff, teacherId=supporter.id)

    attachment = await upload_file(supporter, "lesson", lesson["id"])

    assert (await worker.get(f"/attachments/{attachment['id']}/content")).status_code == 200


async def test_worker_cannot_attach_material(staff, worker):
    lesson = await create_lesson(staff, worker)

    response = await send_upload(worker, "lesson", lesson["id"])

    assert response.status_code == 403
