from tests.support.access import AccessRule


async def build_read_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/residence"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"cardName": "NGUYEN THI LAN"}}


ACCESS_RULES = [
    AccessRule("GET /workers/{worker_id}/residence", ("staff",), build_read_request),
    AccessRule("PATCH /workers/{worker_id}/residence", ("staff",), build_update_request),
]
