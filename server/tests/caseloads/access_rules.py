from tests.support.access import AccessRule

ACCESS_RULES = [AccessRule("GET /caseload-warnings", ("staff", "admin"), None)]
