from tests.support.access import AccessRule

ACCESS_RULES = [AccessRule("GET /emergency-card", ("worker",), None)]
