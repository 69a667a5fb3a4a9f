from tests.support.access import AccessRule
from tests.support.records import build_task_body, create_task


async def build_list_request(scenario):
    await create_task(scenario.staff, scenario.worker.id)
    return {"path": "/tasks", "params": {"workerId": scenario.worker.id}}


async def build_create_request(scenario):
    return {"path": "/tasks", "json": build_task_body(scenario.worker.id)}


async def build_read_request(scenario):
    task = await create_task(scenario.staff, scenario.worker.id)
    return {"path": f"/tasks/{task['id']}"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"status": "confirmed"}}


ACCESS_RULES = [
    AccessRule("GET /tasks", ("staff", "worker", "supporter"), build_list_request),
    AccessRule("POST /tasks", ("staff",), build_create_request),
    AccessRule("GET /tasks/{task_id}", ("staff", "worker", "supporter"), build_read_request),
    AccessRule("PATCH /tasks/{task_id}", ("staff", "worker"), build_update_request),
]
