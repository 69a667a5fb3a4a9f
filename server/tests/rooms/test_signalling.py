from datetime import datetime

import pytest
import time_machine

from otonari.core.clock import get_now
from otonari.rooms.presence import HEARTBEAT_TIMEOUT
from tests.support.calls import Participant, join_room
from tests.support.clients import get_rejection
from tests.support.dates import shift_clock
from tests.support.lessons import create_join_link


@pytest.fixture
async def teacher(connect_socket, staff, lesson):
    return await join_room(await connect_socket(staff), staff, lesson)


@pytest.fixture
async def student(connect_socket, worker, lesson, teacher):
    return await join_room(await connect_socket(worker), worker, lesson)


async def test_participants_are_listed_in_order_of_joining(teacher, student):
    assert await student.list_participant_ids() == [teacher.id, student.id]


async def test_signal_reaches_its_recipient(teacher, student):
    await student.send_offer(teacher)

    signal = await teacher.socket.wait_for_event("room:signal")
    assert (signal["participantId"], signal["data"]) == (student.id, "v=0")


async def test_media_state_reaches_the_other_participants(teacher, student):
    await student.send_heartbeat(isMicrophoneOn=False)

    assert [item["isMicrophoneOn"] for item in await teacher.list_participants()] == [True, False]


async def test_leaving_removes_the_participant(teacher, student):
    await student.socket.call("room:leave", {"participantId": student.id})

    assert await teacher.list_participant_ids() == [teacher.id]


async def test_participant_without_heartbeats_times_out(teacher, student):
    with time_machine.travel(get_now() + HEARTBEAT_TIMEOUT):
        assert await teacher.list_participant_ids() == [teacher.id]


async def test_heartbeat_restores_a_timed_out_participant(teacher, student):
    with time_machine.travel(get_now() + HEARTBEAT_TIMEOUT):
        await student.send_heartbeat()

        assert await teacher.list_participant_ids() == [teacher.id, student.id]


async def test_joining_from_a_second_device_removes_the_first(
    factory, connect_socket, worker, lesson, student
):
    second_device = await factory.sign_in(worker.id)

    await join_room(await connect_socket(second_device), second_device, lesson)

    assert (await student.send_heartbeat())["error"]["code"] == "not_in_room"


async def test_outsider_cannot_join_with_the_link_of_a_member(connect_socket, supporter, worker, lesson):
    link = await create_join_link(worker, lesson)
    socket = await connect_socket(supporter)

    acknowledgement = await socket.call("room:join", {"token": link["token"]})

    assert acknowledgement["error"]["code"] == "join_link_invalid"


async def test_expired_link_cannot_join(connect_socket, worker, task):
    with shift_clock(hours=-3):
        link = await create_join_link(worker, task)
    socket = await connect_socket(worker)

    acknowledgement = await socket.call("room:join", {"token": link["token"]})

    assert acknowledgement["error"]["code"] == "join_link_invalid"


async def test_outsider_cannot_signal_as_a_participant(connect_socket, supporter, teacher, student):
    outsider = Participant(await connect_socket(supporter), student.id)

    assert (await outsider.send_offer(teacher))["error"]["code"] == "not_in_room"


async def test_outsider_cannot_remove_a_participant(connect_socket, supporter, teacher):
    socket = await connect_socket(supporter)

    await socket.call("room:leave", {"participantId": teacher.id})

    assert await teacher.list_participant_ids() == [teacher.id]


async def test_signal_cannot_cross_rooms(connect_socket, worker, task, teacher):
    participant = await join_room(await connect_socket(worker), worker, task)

    assert (await participant.send_offer(teacher))["error"]["code"] == "not_found"


async def test_replaced_teacher_can_no_longer_signal(staff, supporter, lesson, teacher, student):
    await staff.patch_json(f"/lessons/{lesson['id']}", {"teacherId": supporter.id})

    assert (await teacher.send_offer(student))["error"]["code"] == "room_not_found"


async def test_call_continues_after_its_task_is_marked_done(connect_socket, staff, worker, task):
    participant = await join_room(await connect_socket(worker), worker, task)

    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    assert await participant.list_participant_ids() == [participant.id]


@pytest.mark.parametrize("event", ["room:join", "room:heartbeat", "room:signal", "room:leave"])
async def test_malformed_payload_is_rejected(teacher, event):
    acknowledgement = await teacher.socket.call(event, "text")

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_entering_the_room_records_attendance(staff, lesson, student):
    [enrollment] = (await staff.get_json(f"/lessons/{lesson['id']}"))["enrollments"]

    assert datetime.fromisoformat(enrollment["attendedAt"]) <= get_now()


async def test_enrollment_with_attendance_cannot_be_cancelled(worker, lesson, student):
    response = await worker.delete(f"/lessons/{lesson['id']}/join")

    assert get_rejection(response) == (409, "lesson_attended")
