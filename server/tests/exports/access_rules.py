from tests.support.access import AccessRule

ACCESS_RULES = [
    AccessRule("GET /exports/records", ("staff",), None),
    AccessRule("GET /exports/annual-notification", ("staff",), None),
    AccessRule("GET /exports/compliance", ("admin",), None),
    AccessRule("GET /exports/roster-template", ("staff",), None),
]
