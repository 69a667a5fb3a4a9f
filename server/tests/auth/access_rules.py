from tests.support.access import ALL_ROLES, PUBLIC, AccessRule

ACCESS_RULES = [
    AccessRule("GET /health", PUBLIC, None),
    AccessRule("POST /auth/email-code", PUBLIC, None),
    AccessRule("POST /auth/verify", PUBLIC, None),
    AccessRule("POST /auth/invite", PUBLIC, None),
    AccessRule("POST /auth/refresh", ALL_ROLES, None),
    AccessRule("POST /auth/logout", ALL_ROLES, None),
]
