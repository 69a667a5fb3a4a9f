from tests.support.access import ALL_ROLES, AccessRule

ACCESS_RULES = [
    AccessRule("GET /me", ALL_ROLES, None),
    AccessRule("PATCH /me", ALL_ROLES, None),
]
