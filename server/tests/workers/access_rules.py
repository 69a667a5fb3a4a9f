from tests.support.access import AccessRule
from tests.support.dates import format_relative_date
from tests.support.records import build_support_end_body, create_worker_record


async def build_list_request(scenario):
    await create_worker_record(scenario.staff, displayName="Sukardi")
    return {"path": "/workers", "params": {"search": "Sukardi"}}


async def build_read_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}"}


async def build_update_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}", "json": {"supervisorName": "Yamamoto"}}


async def build_invite_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/invite"}


async def build_assignment_request(scenario):
    body = {"workerIds": [scenario.worker.id], "assignedStaffId": scenario.staff.id}
    return {"path": "/workers/assignments", "json": body}


async def build_arrival_request(scenario):
    worker = await create_worker_record(scenario.staff, employmentStatus="pre_entry")
    return {
        "path": f"/workers/{worker['id']}/confirm-arrival",
        "json": {"arrivalDate": format_relative_date(0)},
    }


async def build_end_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/end-support", "json": build_support_end_body()}


async def build_resume_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/resume-support"}


ACCESS_RULES = [
    AccessRule("GET /workers", ("staff",), build_list_request),
    AccessRule("POST /workers", ("staff",), None),
    AccessRule("GET /workers/counts", ("staff",), None),
    AccessRule("GET /workers/employers", ("staff",), None),
    AccessRule("GET /workers/{worker_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /workers/{worker_id}", ("staff",), build_update_request),
    AccessRule("POST /workers/{worker_id}/invite", ("staff",), build_invite_request),
    AccessRule("POST /workers/assignments", ("staff",), build_assignment_request),
    AccessRule("POST /workers/{worker_id}/confirm-arrival", ("staff",), build_arrival_request),
    AccessRule("POST /workers/{worker_id}/end-support", ("staff",), build_end_request),
    AccessRule("POST /workers/{worker_id}/resume-support", ("staff",), build_resume_request),
]
