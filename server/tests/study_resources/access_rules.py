from tests.support.access import AccessRule


async def build_read_request(scenario):
    resource = await scenario.staff.post_json("/study-resources", {"kind": "class", "title": "Evening class"})
    return {"path": f"/study-resources/{resource['id']}"}


async def build_list_request(scenario):
    return await build_read_request(scenario) | {"path": "/study-resources"}


async def build_update_request(scenario):
    return await build_read_request(scenario) | {"json": {"title": "Morning class"}}


ACCESS_RULES = [
    AccessRule("GET /study-resources", ("worker", "staff"), build_list_request),
    AccessRule("POST /study-resources", ("staff",), None),
    AccessRule("GET /study-resources/{resource_id}", ("worker", "staff"), build_read_request),
    AccessRule("PATCH /study-resources/{resource_id}", ("staff",), build_update_request),
    AccessRule("DELETE /study-resources/{resource_id}", ("staff",), build_read_request),
]
