from tests.support.access import AccessRule
from tests.support.briefings import build_signature_body, create_briefing, prepare_briefing_body


async def build_list_request(scenario):
    await create_briefing(scenario.staff, scenario.worker.id)
    return {"path": "/briefings", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/briefings", "json": await prepare_briefing_body(scenario.staff, scenario.worker.id)}


async def build_read_request(scenario):
    briefing = await create_briefing(scenario.staff, scenario.worker.id)
    return {"path": f"/briefings/{briefing['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"language": "ja"}}


async def build_signature_request(scenario):
    briefing = await create_briefing(scenario.staff, scenario.worker.id)
    return {"path": f"/briefings/{briefing['id']}/signature", "json": build_signature_body()}


ACCESS_RULES = [
    AccessRule("GET /briefings", ("staff", "worker"), build_list_request),
    AccessRule("POST /briefings", ("staff",), build_create_request),
    AccessRule("GET /briefings/{briefing_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /briefings/{briefing_id}", ("staff",), build_update_request),
    AccessRule("POST /briefings/{briefing_id}/signature", ("worker", "staff"), build_signature_request),
]
