from tests.support.dates import format_relative_date


def build_deadline_body(worker_id, **fields):
    return {"workerId": worker_id, "triggerDate": format_relative_date(0)} | fields


async def create_deadline(staff, worker_id, **fields):
    return await staff.post_json("/deadlines", build_deadline_body(worker_id, **fields))


async def list_open_deadlines(staff):
    """Return (kind, dueOn) pairs, earliest first."""
    return [(item["kind"], item["dueOn"]) for item in await staff.get_items("/deadlines", isClosed=False)]
