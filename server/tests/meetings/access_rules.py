from tests.support.access import AccessRule
from tests.support.records import build_meeting_body, create_meeting


async def build_list_request(scenario):
    await create_meeting(scenario.staff, scenario.worker.id)
    return {"path": "/meetings", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/meetings", "json": build_meeting_body(scenario.worker.id)}


async def build_read_request(scenario):
    meeting = await create_meeting(scenario.staff, scenario.worker.id)
    return {"path": f"/meetings/{meeting['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"summary": "Corrected", "correctionReason": "Typo"}}


ACCESS_RULES = [
    AccessRule("GET /meetings", ("staff", "worker"), build_list_request),
    AccessRule("POST /meetings", ("staff",), build_create_request),
    AccessRule("GET /meetings/{meeting_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /meetings/{meeting_id}", ("staff",), build_update_request),
]
