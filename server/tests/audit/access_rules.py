from tests.support.access import AccessRule


async def build_list_request(scenario):
    return {"path": "/audit-events", "params": {"workerId": scenario.worker.id}}


ACCESS_RULES = [AccessRule("GET /audit-events", ("staff",), build_list_request)]
