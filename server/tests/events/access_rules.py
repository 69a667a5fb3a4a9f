from tests.support.access import AccessRule
from tests.support.events import create_event


async def build_list_request(scenario):
    await create_event(scenario.staff)
    return {"path": "/events"}


async def build_read_request(scenario):
    return {"path": f"/events/{(await create_event(scenario.staff))['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"isCancelled": True}}


ACCESS_RULES = [
    AccessRule("GET /events", ("worker", "staff", "supporter"), build_list_request),
    AccessRule("POST /events", ("staff", "supporter"), None),
    AccessRule("GET /events/{event_id}", ("worker", "staff", "supporter"), build_read_request),
    AccessRule("PATCH /events/{event_id}", ("staff", "supporter"), build_update_request),
]
