from tests.support.access import AccessRule


async def build_read_request(scenario):
    return {"path": f"/organisations/{scenario.staff.user['orgId']}"}


async def build_user_list_request(scenario):
    return {"path": "/users", "params": {"orgId": scenario.staff.user["orgId"]}}


ACCESS_RULES = [
    AccessRule("GET /organisations", ("admin",), None),
    AccessRule("POST /organisations", ("admin",), None),
    AccessRule("GET /organisations/{org_id}", ("staff", "admin"), build_read_request),
    AccessRule("PATCH /organisations/{org_id}", ("admin",), None),
    AccessRule("POST /invites", ("admin",), None),
    AccessRule("GET /users", ("staff", "admin"), build_user_list_request),
]
