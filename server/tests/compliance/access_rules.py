from tests.support.access import AccessRule

ACCESS_RULES = [
    AccessRule("GET /compliance", ("admin",), None),
    AccessRule("GET /compliance/totals", ("admin",), None),
]
