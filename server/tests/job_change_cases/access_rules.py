from tests.support.access import AccessRule
from tests.support.job_change import build_job_change_body, create_job_change_case


async def build_list_request(scenario):
    await create_job_change_case(scenario.staff, scenario.worker.id)
    return {"path": "/job-change-cases", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/job-change-cases", "json": build_job_change_body(scenario.worker.id)}


async def build_read_request(scenario):
    case = await create_job_change_case(scenario.staff, scenario.worker.id)
    return {"path": f"/job-change-cases/{case['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"leaveDaysGranted": 3}}


ACCESS_RULES = [
    AccessRule("GET /job-change-cases", ("staff", "worker"), build_list_request),
    AccessRule("POST /job-change-cases", ("staff",), build_create_request),
    AccessRule("GET /job-change-cases/{case_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /job-change-cases/{case_id}", ("staff",), build_update_request),
]
