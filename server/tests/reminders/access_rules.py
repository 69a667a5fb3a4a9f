from tests.support.access import AccessRule
from tests.support.records import create_task


async def build_list_request(scenario):
    await create_task(scenario.staff, scenario.worker.id)
    return {"path": "/reminders"}


ACCESS_RULES = [AccessRule("GET /reminders", ("worker", "staff", "supporter", "admin"), build_list_request)]
