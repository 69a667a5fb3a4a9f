from tests.support.dates import format_relative_time


def build_lesson_body(staff, **fields):
    return {
        "startsAt": format_relative_time(days=1),
        "durationMin": 45,
        "teacherId": staff.id,
        "capacity": 5,
    } | fields


async def create_lesson(staff, *workers, **fields):
    """Create a lesson that `staff` teaches, and enroll `workers`."""
    lesson = await staff.post_json("/lessons", build_lesson_body(staff, **fields))
    for worker in workers:
        await worker.post_json(f"/lessons/{lesson['id']}/join")
    return lesson


async def create_open_lesson(staff, *workers, **fields):
    return await create_lesson(staff, *workers, startsAt=format_relative_time(minutes=5), **fields)


async def create_join_link(client, room):
    """`room` is a task or a lesson."""
    return await client.post_json(f"/rooms/{room['videoRoomId']}/join")
