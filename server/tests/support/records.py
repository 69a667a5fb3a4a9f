"""Request bodies of the core records, and functions that create them through the API."""

from tests.support.dates import format_relative_date, format_relative_time


def build_worker_body(**fields):
    return {
        "displayName": "Test worker",
        "nationality": "VN",
        "language": "en",
        "arrivalDate": format_relative_date(-30),
    } | fields


def build_task_body(worker_id, **fields):
    return {
        "workerId": worker_id,
        "category": "procedures",
        "title": "Visit the city hall",
        "scheduledAt": format_relative_time(days=1),
    } | fields


def build_meeting_body(worker_id, **fields):
    return {
        "workerId": worker_id,
        "heldAt": format_relative_time(hours=-1),
        "attendees": ["worker", "supervisor"],
        "summary": "Quarterly meeting",
    } | fields


def build_report_body(meeting_id, **fields):
    return {"meetingId": meeting_id, "authority": "Labour office", "summary": "Unpaid overtime"} | fields


async def create_worker_record(staff, **fields):
    return await staff.post_json("/workers", build_worker_body(**fields))


async def create_task(staff, worker_id, **fields):
    return await staff.post_json("/tasks", build_task_body(worker_id, **fields))


async def create_meeting(staff, worker_id, **fields):
    return await staff.post_json("/meetings", build_meeting_body(worker_id, **fields))


async def create_report(staff, worker_id, **fields):
    meeting = await create_meeting(staff, worker_id, issuesFound=True)
    return await staff.post_json("/violation-reports", build_report_body(meeting["id"], **fields))


def build_support_end_body(**fields):
    return {"supportEndedOn": format_relative_date(0), "supportEndReason": "went_home"} | fields


async def end_support(staff, worker_id, **fields):
    return await staff.post_json(f"/workers/{worker_id}/end-support", build_support_end_body(**fields))
