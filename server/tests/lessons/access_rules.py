from tests.support.access import AccessRule
from tests.support.lessons import create_lesson


async def build_list_request(scenario):
    await create_lesson(scenario.staff)
    return {"path": "/lessons"}


def create_request_builder(suffix="", **options):
    async def build_request(scenario):
        lesson = await create_lesson(scenario.staff)
        return {"path": f"/lessons/{lesson['id']}{suffix}"} | options

    return build_request


ACCESS_RULES = [
    AccessRule("GET /lessons", ("staff", "worker", "supporter"), build_list_request),
    AccessRule("POST /lessons", ("staff",), None),
    AccessRule("GET /lessons/{lesson_id}", ("staff", "worker", "supporter"), create_request_builder()),
    AccessRule("PATCH /lessons/{lesson_id}", ("staff",), create_request_builder(json={"capacity": 3})),
    AccessRule("POST /lessons/{lesson_id}/cancel", ("staff",), create_request_builder("/cancel", json={})),
    AccessRule("POST /lessons/{lesson_id}/join", ("worker",), create_request_builder("/join")),
    AccessRule("DELETE /lessons/{lesson_id}/join", ("worker",), create_request_builder("/join")),
]
