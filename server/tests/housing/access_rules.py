from tests.support.access import AccessRule


async def build_read_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/housing"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"bankDone": True}}


ACCESS_RULES = [
    AccessRule("GET /workers/{worker_id}/housing", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /workers/{worker_id}/housing", ("staff",), build_update_request),
]
