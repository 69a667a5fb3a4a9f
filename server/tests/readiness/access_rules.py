from tests.support.access import AccessRule


async def build_list_request(scenario):
    return {"path": "/readiness", "params": {"workerId": scenario.worker.id}}


ACCESS_RULES = [
    AccessRule("GET /readiness", ("staff",), build_list_request),
    AccessRule("GET /readiness/summary", ("staff",), None),
]
