from tests.support.access import ALL_ROLES, AccessRule
from tests.support.attachments import upload_photo


async def build_list_request(scenario):
    await upload_photo(scenario.worker)
    return {"path": "/profile-photos", "params": {"userIds": [scenario.worker.id]}}


ACCESS_RULES = [AccessRule("GET /profile-photos", ALL_ROLES, build_list_request)]
