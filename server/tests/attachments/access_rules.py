from functools import partial

from tests.support.access import ALL_ROLES, AccessRule
from tests.support.attachments import build_upload_request, upload_file


async def build_create_request(scenario):
    return build_upload_request("document", scenario.worker.id)


async def build_list_request(scenario):
    await upload_file(scenario.staff, "document", scenario.worker.id)
    return {"path": "/attachments", "params": {"parentType": "document", "parentId": scenario.worker.id}}


async def build_record_request(scenario, suffix="", **options):
    attachment = await upload_file(scenario.staff, "document", scenario.worker.id)
    return {"path": f"/attachments/{attachment['id']}{suffix}", **options}


build_content_request = partial(build_record_request, suffix="/content")
build_thumbnail_request = partial(build_record_request, suffix="/thumbnail")
build_update_request = partial(build_record_request, json={"fileName": "Passport"})

ACCESS_RULES = [
    AccessRule("GET /attachments", ALL_ROLES, build_list_request),
    AccessRule("POST /attachments", ALL_ROLES, build_create_request),
    AccessRule("GET /attachments/{attachment_id}", ALL_ROLES, build_record_request),
    AccessRule("GET /attachments/{attachment_id}/content", ALL_ROLES, build_content_request),
    AccessRule("GET /attachments/{attachment_id}/thumbnail", ALL_ROLES, build_thumbnail_request),
    AccessRule("PATCH /attachments/{attachment_id}", ALL_ROLES, build_update_request),
    AccessRule("DELETE /attachments/{attachment_id}", ALL_ROLES, build_record_request),
]
