from tests.support.access import AccessRule
from tests.support.self_checks import create_self_check


async def build_list_request(scenario):
    await create_self_check(scenario.staff, scenario.worker)
    return {"path": "/self-checks", "params": {"workerId": scenario.worker.id}}


async def build_read_request(scenario):
    self_check = await create_self_check(scenario.staff, scenario.worker)
    return {"path": f"/self-checks/{self_check['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"language": "vi"}}


ACCESS_RULES = [
    AccessRule("GET /self-checks", ("staff", "worker"), build_list_request),
    AccessRule("POST /self-checks", ("worker",), None),
    AccessRule("GET /self-checks/{self_check_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /self-checks/{self_check_id}", ("worker",), build_update_request),
]
