"""Request bodies of interviews, self-checks and briefings, and functions that create them."""

from uuid import uuid4

from otonari.interviews.items import ITEMS
from tests.support.dates import format_relative_date
from tests.support.records import create_task

SITTING = {"date": format_relative_date(-2), "start": "09:00", "end": "12:00"}
TOPICS = ["daily_life", "emergencies"]


def build_answers(*problem_items):
    answers = {item: {"hasProblem": False, "details": ""} for item in ITEMS}
    return answers | {item: {"hasProblem": True, "details": f"About {item}"} for item in problem_items}


def build_interview_body(*problem_items, **fields):
    return {
        "id": str(uuid4()),
        "heldOn": format_relative_date(-1),
        "format": "in_person",
        "recordingLocation": "",
        "language": "ja",
        "interpreterName": "",
        "answers": build_answers(*problem_items),
    } | fields


def build_self_check_body(**fields):
    return {"answers": {"pay": {"hasProblem": True, "details": "Paid late"}}, "language": "en"} | fields


async def make_meeting_due(staff, worker):
    await staff.patch_json(f"/workers/{worker.id}", {"arrivalDate": format_relative_date(-85)})


async def create_self_check(staff, worker, **fields):
    await make_meeting_due(staff, worker)
    return await worker.post_json("/self-checks", build_self_check_body(**fields))


async def reset_access(factory, staff, worker):
    """Replace the sign-in of `worker`, who has no email, and return the client of the new session."""
    await staff.post_json(f"/workers/{worker.id}/invite")
    return await factory.sign_in(worker.id)


async def prepare_briefing_body(staff, worker_id, category="orientation", **fields):
    """Create a task of `category` and return the body of its briefing."""
    task = await create_task(staff, worker_id, category=category)
    return {
        "taskId": task["id"],
        "topics": TOPICS,
        "sittings": [SITTING],
        "language": "vi",
        "explainerId": staff.id,
    } | fields


async def create_briefing(staff, worker_id, **fields):
    return await staff.post_json("/briefings", await prepare_briefing_body(staff, worker_id, **fields))


def build_signature_body(**fields):
    return {
        "signatureMethod": "on_screen",
        "signaturePath": "M10 20L300 150L590 20",
        "signedOn": format_relative_date(0),
        "topics": TOPICS,
        "sittings": [SITTING],
    } | fields
