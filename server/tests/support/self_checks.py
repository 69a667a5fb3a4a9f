from tests.support.dates import format_relative_date


def build_self_check_body(**fields):
    return {"answers": {"pay": {"hasProblem": True, "details": "Paid late"}}, "language": "en"} | fields


async def make_meeting_due(staff, worker):
    await staff.patch_json(f"/workers/{worker.id}", {"arrivalDate": format_relative_date(-85)})


async def create_self_check(staff, worker, **fields):
    await make_meeting_due(staff, worker)
    return await worker.post_json("/self-checks", build_self_check_body(**fields))
