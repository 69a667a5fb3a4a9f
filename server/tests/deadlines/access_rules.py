from tests.support.access import AccessRule
from tests.support.deadlines import build_deadline_body, create_deadline


async def build_list_request(scenario):
    await create_deadline(scenario.staff, scenario.worker.id)
    return {"path": "/deadlines", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/deadlines", "json": build_deadline_body(scenario.worker.id)}


async def build_read_request(scenario):
    deadline = await create_deadline(scenario.staff, scenario.worker.id)
    return {"path": f"/deadlines/{deadline['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"note": "Sent by post"}}


ACCESS_RULES = [
    AccessRule("GET /deadlines", ("staff",), build_list_request),
    AccessRule("POST /deadlines", ("staff",), build_create_request),
    AccessRule("GET /deadlines/summary", ("staff",), None),
    AccessRule("GET /deadlines/{deadline_id}", ("staff",), build_read_request),
    AccessRule("PATCH /deadlines/{deadline_id}", ("staff",), build_update_request),
]
