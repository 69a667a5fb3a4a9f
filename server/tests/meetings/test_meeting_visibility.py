from tests.support.records import create_meeting

WORKER_FIELDS = {
    "id",
    "workerId",
    "workerName",
    "heldAt",
    "attendees",
    "summary",
    "recordedByName",
    "workerInterview",
}


async def test_worker_list_omits_the_findings(staff, worker):
    await create_meeting(staff, worker.id, issuesFound=True)

    [meeting] = await worker.get_items("/meetings")

    assert set(meeting) == WORKER_FIELDS


async def test_staff_list_includes_the_findings(staff, worker):
    await create_meeting(staff, worker.id, issuesFound=True)

    [meeting] = await staff.get_items("/meetings")

    assert meeting["issuesFound"] is True
