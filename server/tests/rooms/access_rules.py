from tests.support.access import PUBLIC, AccessRule
from tests.support.records import create_task


async def build_join_request(scenario):
    task = await create_task(
        scenario.staff, scenario.worker.id, category="orientation", guidanceFormat="video"
    )
    return {"path": f"/rooms/{task['videoRoomId']}/join"}


ACCESS_RULES = [
    AccessRule("POST /rooms/{room_id}/join", ("worker", "staff", "supporter"), build_join_request),
    # Authorised by the join token in its query; see test_room_gateway.py.
    AccessRule("GET /rooms/stream", PUBLIC, None),
]
