from tests.support.access import ALL_ROLES, AccessRule

ACCESS_RULES = [
    AccessRule("GET /hotlines", ALL_ROLES, None),
    AccessRule("POST /hotlines", ("admin",), None),
    AccessRule("GET /hotlines/{hotline_id}", ("admin",), None),
    AccessRule("PATCH /hotlines/{hotline_id}", ("admin",), None),
    AccessRule("DELETE /hotlines/{hotline_id}", ("admin",), None),
]
