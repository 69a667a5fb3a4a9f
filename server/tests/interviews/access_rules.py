from tests.support.access import AccessRule
from tests.support.interviews import build_interview_body
from tests.support.records import create_meeting, create_worker_record


async def build_list_request(scenario):
    coworker = await create_worker_record(scenario.staff)
    await create_meeting(scenario.staff, coworker["id"], supervisorInterview=build_interview_body())
    return {"path": "/supervisor-interviews", "params": {"workerId": scenario.worker.id}}


ACCESS_RULES = [AccessRule("GET /supervisor-interviews", ("staff",), build_list_request)]
