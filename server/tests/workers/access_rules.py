from tests.support.access import AccessRule
from tests.support.records import create_worker_record


async def build_list_request(scenario):
    await create_worker_record(scenario.staff, displayName="Sukardi")
    return {"path": "/workers", "params": {"search": "Sukardi"}}


async def build_read_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}"}


async def build_update_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}", "json": {"supervisorName": "Yamamoto"}}


async def build_invite_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/invite"}


ACCESS_RULES = [
    AccessRule("GET /workers", ("staff",), build_list_request),
    AccessRule("POST /workers", ("staff",), None),
    AccessRule("GET /workers/counts", ("staff",), None),
    AccessRule("GET /workers/employers", ("staff",), None),
    AccessRule("GET /workers/{worker_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /workers/{worker_id}", ("staff",), build_update_request),
    AccessRule("POST /workers/{worker_id}/invite", ("staff",), build_invite_request),
]
