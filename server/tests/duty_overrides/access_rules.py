from tests.support.access import AccessRule
from tests.support.duty_overrides import build_override_body


async def build_create_request(scenario):
    return {"path": "/duty-overrides", "json": build_override_body(scenario.worker.id)}


async def build_list_request(scenario):
    await scenario.staff.post_json("/duty-overrides", build_override_body(scenario.worker.id))
    return {"path": "/duty-overrides", "params": {"workerId": scenario.worker.id}}


async def build_delete_request(scenario):
    override = await scenario.staff.post_json("/duty-overrides", build_override_body(scenario.worker.id))
    return {"path": f"/duty-overrides/{override['id']}"}


ACCESS_RULES = [
    AccessRule("GET /duty-overrides", ("staff", "worker"), build_list_request),
    AccessRule("POST /duty-overrides", ("staff",), build_create_request),
    AccessRule("DELETE /duty-overrides/{override_id}", ("staff",), build_delete_request),
]
