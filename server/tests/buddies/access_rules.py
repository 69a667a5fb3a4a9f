from tests.support.access import AccessRule
from tests.support.buddies import build_accompany_body, build_visit_body, pair_users

READER_ROLES = ("supporter", "worker", "staff")


async def build_pair_request(scenario):
    return {
        "path": "/buddy-pairs",
        "json": {"workerId": scenario.worker.id, "supporterId": scenario.supporter.id},
    }


async def build_accompany_request(scenario):
    await pair_users(scenario.factory, scenario.worker, scenario.supporter)
    return {"path": "/accompany-requests", "json": build_accompany_body()}


async def build_visit_request(scenario):
    await pair_users(scenario.factory, scenario.worker, scenario.supporter)
    return {"path": "/visit-logs", "json": build_visit_body(scenario.worker.id)}


def build_record_rules(record_path, author_role, build_create_request, editor_roles, update_body):
    """The list, read and update rules of the resource whose detail route is `record_path`."""
    list_path = record_path.rpartition("/")[0]

    async def build_read_request(scenario):
        record = await getattr(scenario, author_role).post_json(**await build_create_request(scenario))
        return {"path": f"{list_path}/{record['id']}"}

    async def build_list_request(scenario):
        await build_read_request(scenario)
        return {"path": list_path, "params": {"workerId": scenario.worker.id}}

    async def build_update_request(scenario):
        return await build_read_request(scenario) | {"json": update_body}

    return [
        AccessRule(f"GET {list_path}", READER_ROLES, build_list_request),
        AccessRule(f"GET {record_path}", READER_ROLES, build_read_request),
        AccessRule(f"PATCH {record_path}", editor_roles, build_update_request),
    ]


ACCESS_RULES = [
    AccessRule("GET /buddy-candidates", ("staff",), None),
    AccessRule("POST /buddy-pairs", ("staff",), build_pair_request),
    *build_record_rules(
        "/buddy-pairs/{pair_id}", "staff", build_pair_request, READER_ROLES, {"status": "ended"}
    ),
    AccessRule("POST /accompany-requests", ("worker",), None),
    *build_record_rules(
        "/accompany-requests/{request_id}",
        "worker",
        build_accompany_request,
        READER_ROLES,
        {"status": "cancelled"},
    ),
    AccessRule("POST /visit-logs", ("supporter",), build_visit_request),
    *build_record_rules(
        "/visit-logs/{visit_log_id}", "supporter", build_visit_request, ("supporter",), {"note": "Corrected"}
    ),
    AccessRule("GET /buddy-complaints", ("admin",), None),
    AccessRule("GET /buddy-complaints/{complaint_id}", ("admin",), None),
    AccessRule("POST /buddy-complaints/{complaint_id}/review", ("admin",), None),
]
