from tests.support.access import AccessRule
from tests.support.dates import format_relative_date
from tests.support.records import build_report_body, create_meeting, create_report


async def build_create_request(scenario):
    meeting = await create_meeting(scenario.staff, scenario.worker.id, issuesFound=True)
    return {"path": "/violation-reports", "json": build_report_body(meeting["id"])}


async def build_read_request(scenario):
    report = await create_report(
        scenario.staff, scenario.worker.id, status="filed", filedAt=format_relative_date(0)
    )
    return {"path": f"/violation-reports/{report['id']}"}


async def build_list_request(scenario):
    await build_read_request(scenario)
    return {"path": "/violation-reports", "params": {"workerId": scenario.worker.id}}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"summary": "Updated"}}


ACCESS_RULES = [
    AccessRule("GET /violation-reports", ("staff", "worker"), build_list_request),
    AccessRule("POST /violation-reports", ("staff",), build_create_request),
    AccessRule("GET /violation-reports/{report_id}", ("staff", "worker"), build_read_request),
    AccessRule("PATCH /violation-reports/{report_id}", ("staff",), build_update_request),
]
