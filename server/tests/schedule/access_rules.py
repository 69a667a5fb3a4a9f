from tests.support.access import AccessRule

ACCESS_RULES = [AccessRule("GET /schedule", ("staff",), None)]
