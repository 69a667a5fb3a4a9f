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
    AccessRule("GET /invites", ("admin",), None),
    AccessRule("DELETE /invites/{invite_id}", ("admin",), None),
    AccessRule("GET /users/{user_id}", ("admin",), None),
    AccessRule("POST /users/{user_id}/invite", ("admin",), None),
    AccessRule("POST /users/{user_id}/deactivate", ("admin",), None),
    AccessRule("POST /users/{user_id}/reactivate", ("admin",), None),
    AccessRule("GET /users", ("staff", "admin"), build_user_list_request),
]
