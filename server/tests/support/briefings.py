from tests.support.dates import format_relative_date
from tests.support.records import create_task

SITTING = {"date": format_relative_date(-2), "start": "09:00", "end": "12:00"}


TOPICS = ["daily_life", "emergencies"]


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
