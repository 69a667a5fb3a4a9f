from tests.support.access import ALL_ROLES, AccessRule


async def build_session_request(scenario):
    [session] = await scenario.staff.get_items("/me/sessions")
    return {"path": f"/me/sessions/{session['id']}"}


ACCESS_RULES = [
    AccessRule("GET /me", ALL_ROLES, None),
    AccessRule("PATCH /me", ALL_ROLES, None),
    AccessRule("DELETE /me", ALL_ROLES, None),
    AccessRule("POST /me/email-code", ALL_ROLES, None),
    AccessRule("PUT /me/email", ALL_ROLES, None),
    AccessRule("GET /me/export", ALL_ROLES, None),
    AccessRule("GET /me/sessions", ALL_ROLES, None),
    AccessRule("DELETE /me/sessions/{session_id}", ALL_ROLES, build_session_request),
]
