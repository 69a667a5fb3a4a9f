from tests.support.calls import join_room
from tests.support.lessons import create_lesson, create_open_lesson
from tests.support.notifications import list_notifications
from tests.support.records import end_support


async def revoke_approval(admin, supporter):
    await admin.post_json(f"/supporters/{supporter.id}/revoke", {"note": "Moved away"})


async def test_account_deletion_cancels_enrollments(staff, worker):
    lesson = await create_lesson(staff, worker)

    await worker.delete("/me")

    assert (await staff.get_json(f"/lessons/{lesson['id']}"))["enrollmentCount"] == 0


async def test_departed_worker_cannot_enroll(staff, worker):
    lesson = await create_lesson(staff)
    await end_support(staff, worker.id)

    response = await worker.post(f"/lessons/{lesson['id']}/join")

    assert response.status_code == 403


async def test_revoked_supporter_is_removed_as_teacher(admin, staff, supporter):
    lesson = await create_lesson(staff, teacherId=supporter.id)

    await revoke_approval(admin, supporter)

    assert (await staff.get_json(f"/lessons/{lesson['id']}"))["teacherId"] is None


async def test_support_lead_is_notified_of_a_lesson_without_a_teacher(admin, staff, supporter):
    await create_lesson(staff, teacherId=supporter.id)

    await revoke_approval(admin, supporter)

    assert len(await list_notifications(staff, "lesson_needs_teacher")) == 1


async def test_revoked_supporter_is_removed_from_the_call(connect_socket, admin, staff, worker, supporter):
    lesson = await create_open_lesson(staff, worker, teacherId=supporter.id)
    await join_room(await connect_socket(supporter), supporter, lesson)
    student = await join_room(await connect_socket(worker), worker, lesson)

    await revoke_approval(admin, supporter)

    assert await student.list_participant_ids() == [student.id]


async def test_data_export_contains_only_the_lessons_of_the_worker(staff, worker):
    await create_lesson(staff)
    lesson = await create_lesson(staff, worker)

    export = await worker.get_json("/me/export")

    assert [item["id"] for item in export["records"]["lessons"]] == [lesson["id"]]
