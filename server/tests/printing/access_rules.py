from tests.support.access import AccessRule
from tests.support.briefings import create_briefing
from tests.support.printing import WHOLE_PERIOD
from tests.support.records import create_meeting


async def build_meeting_request(scenario):
    meeting = await create_meeting(scenario.staff, scenario.worker.id)
    return {"path": f"/meetings/{meeting['id']}/document"}


async def build_briefing_request(scenario):
    briefing = await create_briefing(scenario.staff, scenario.worker.id)
    return {"path": f"/briefings/{briefing['id']}/document"}


async def build_ledger_request(scenario):
    return {"path": f"/workers/{scenario.worker.id}/ledger", "params": WHOLE_PERIOD}


ACCESS_RULES = [
    AccessRule("GET /meetings/{meeting_id}/document", ("staff",), build_meeting_request),
    AccessRule("GET /briefings/{briefing_id}/document", ("staff",), build_briefing_request),
    AccessRule("GET /consultation-log", ("staff",), None),
    AccessRule("GET /workers/{worker_id}/ledger", ("staff",), build_ledger_request),
]
