from tests.support.access import AccessRule


async def build_read_request(scenario):
    """Staff of any organisation may read an approved supporter, so the approval is revoked first."""
    await scenario.admin.post_json(f"/supporters/{scenario.supporter.id}/revoke", {"note": "Moved away"})
    return {"path": f"/supporters/{scenario.supporter.id}"}


async def build_update_request(scenario):
    return {"path": f"/supporters/{scenario.supporter.id}", "json": {"area": "Imabari"}}


ACCESS_RULES = [
    AccessRule("GET /supporters", ("staff", "admin"), None),
    AccessRule("GET /supporters/counts", ("admin",), None),
    AccessRule("GET /supporters/{supporter_id}", ("supporter", "staff", "admin"), build_read_request),
    AccessRule("PATCH /supporters/{supporter_id}", ("supporter",), build_update_request),
    AccessRule("POST /supporters/{supporter_id}/{decision}", ("admin",), None),
]
