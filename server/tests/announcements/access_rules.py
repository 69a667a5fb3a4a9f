from functools import partial

from tests.support.access import AccessRule


async def build_request(path_template, scenario):
    announcement = await scenario.staff.post_json(
        "/announcements", {"audience": "all", "templateKey": "typhoon"}
    )
    return {"path": path_template.format(**announcement)}


ACCESS_RULES = [
    AccessRule("POST /announcements", ("staff",), None),
    AccessRule("GET /announcements", ("staff", "worker"), partial(build_request, "/announcements")),
    AccessRule(
        "GET /announcements/{announcement_id}",
        ("worker", "staff"),
        partial(build_request, "/announcements/{id}"),
    ),
    AccessRule(
        "POST /announcements/{announcement_id}/read",
        ("worker",),
        partial(build_request, "/announcements/{id}/read"),
    ),
    AccessRule(
        "GET /announcements/{announcement_id}/recipients",
        ("staff",),
        partial(build_request, "/announcements/{id}/recipients?hasRead=false"),
    ),
]
