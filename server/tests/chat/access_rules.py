from tests.support.access import AccessRule
from tests.support.chat import build_photo_request, create_message, open_case_thread

CHAT_ROLES = ("staff", "worker", "supporter")


async def create_thread(scenario):
    thread_id = await open_case_thread(scenario.worker)
    await create_message(scenario.factory.runtime, scenario.worker, thread_id)
    return thread_id


async def build_list_request(scenario):
    await create_thread(scenario)
    return {"path": "/threads"}


async def build_open_request(scenario):
    return {"path": "/threads", "json": {"caseWorkerId": scenario.worker.id}}


async def build_read_request(scenario):
    return {"path": f"/threads/{await create_thread(scenario)}"}


async def build_messages_request(scenario):
    return {"path": f"/threads/{await create_thread(scenario)}/messages"}


async def build_upload_request(scenario):
    return build_photo_request(await create_thread(scenario))


ACCESS_RULES = [
    AccessRule("GET /threads", CHAT_ROLES, build_list_request),
    AccessRule("POST /threads", CHAT_ROLES, build_open_request),
    AccessRule("GET /threads/unread-counts", CHAT_ROLES, None),
    AccessRule("GET /threads/contacts", CHAT_ROLES, None),
    AccessRule("GET /threads/{thread_id}", CHAT_ROLES, build_read_request),
    AccessRule("GET /threads/{thread_id}/messages", CHAT_ROLES, build_messages_request),
    AccessRule("POST /threads/{thread_id}/photos", CHAT_ROLES, build_upload_request),
]
