from tests.support.access import AccessRule
from tests.support.records import create_worker_record


async def build_create_request(scenario):
    worker = await create_worker_record(scenario.staff)
    return {"path": "/invite-sheets", "json": {"scope": "selected", "workerIds": [worker["id"]]}}


ACCESS_RULES = [
    AccessRule("GET /invite-sheets/counts", ("staff",), None),
    AccessRule("POST /invite-sheets", ("staff",), build_create_request),
]
