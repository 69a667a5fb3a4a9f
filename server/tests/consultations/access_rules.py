from tests.support.access import AccessRule
from tests.support.consultations import build_consultation_body, build_reply_body, create_consultation

ROLES = ("worker", "staff")


async def build_list_request(scenario):
    await create_consultation(scenario.worker)
    return {"path": "/consultations", "params": {"workerId": scenario.worker.id}}


async def build_readers_request(scenario):
    return {"path": "/consultations/readers", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/consultations", "json": build_consultation_body(scenario.worker.id)}


async def build_read_request(scenario):
    return {"path": f"/consultations/{(await create_consultation(scenario.worker))['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"soleReaderId": scenario.staff.id}}


async def build_reply_request(scenario):
    return {
        "path": "/consultation-replies",
        "json": build_reply_body(await create_consultation(scenario.worker)),
    }


async def build_reply_list_request(scenario):
    reply = await scenario.staff.post_json(**await build_reply_request(scenario))
    return {"path": "/consultation-replies", "params": {"consultationId": reply["consultationId"]}}


ACCESS_RULES = [
    AccessRule("GET /consultations", ROLES, build_list_request),
    AccessRule("GET /consultations/counts", ("staff",), None),
    AccessRule("GET /consultations/readers", ROLES, build_readers_request),
    AccessRule("POST /consultations", ROLES, build_create_request),
    AccessRule("GET /consultations/{consultation_id}", ROLES, build_read_request),
    AccessRule("PATCH /consultations/{consultation_id}", ROLES, build_update_request),
    AccessRule("GET /consultation-replies", ROLES, build_reply_list_request),
    AccessRule("POST /consultation-replies", ROLES, build_reply_request),
]
