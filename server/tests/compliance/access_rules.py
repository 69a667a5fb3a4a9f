from tests.support.access import AccessRule

ACCESS_RULES = [
    AccessRule("GET /compliance", ("admin",), None),
    AccessRule("GET /compliance/totals", ("admin",), None),
    AccessRule("GET /compliance/{worker_id}", ("admin",), None),
    AccessRule("POST /compliance/{worker_id}/remind", ("admin",), None),
]
