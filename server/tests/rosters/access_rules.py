from tests.support.access import AccessRule

ACCESS_RULES = [
    AccessRule("POST /roster-imports/preview", ("staff",), None),
    AccessRule("POST /roster-imports", ("staff",), None),
]
