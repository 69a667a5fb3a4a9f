import pytest

from otonari.readiness.gaps import REQUIRED_DUTIES
from tests.support.briefings import build_signature_body, create_briefing
from tests.support.dates import format_relative_date
from tests.support.deadlines import create_deadline
from tests.support.interviews import build_interview_body
from tests.support.records import create_meeting, create_task, create_worker_record
from tests.support.residence import save_residence_record


async def list_gaps(staff, worker_id):
    return [gap for item in await staff.get_items("/readiness", workerId=worker_id) for gap in item["gaps"]]


async def list_gap_targets(staff, worker_id):
    return [(gap["kind"], gap["recordId"]) for gap in await list_gaps(staff, worker_id)]


@pytest.fixture
async def ready_worker_id(staff):
    """The id of an employed worker whose records have no gap."""
    worker_id = (await create_worker_record(staff))["id"]
    await save_residence_record(staff, worker_id)
    await staff.patch_json(f"/workers/{worker_id}/housing", {"type": "company", "address": "Matsuyama"})
    for category in REQUIRED_DUTIES:
        body = {"category": category, "kind": "completed_earlier", "completedOn": format_relative_date(-9)}
        await staff.post_json("/duty-overrides", body | {"workerId": worker_id})
    return worker_id


async def test_list_omits_a_complete_case(staff, worker, ready_worker_id):
    assert [item["id"] for item in await staff.get_items("/readiness")] == [worker.id]


async def test_summary_counts_complete_cases(staff, worker, ready_worker_id):
    assert await staff.get_json("/readiness/summary") == {"workerCount": 2, "readyCount": 1}


async def test_new_employed_worker_lacks_duties_residence_and_housing(staff, worker, ready_worker_id):
    kinds = [gap["kind"] for gap in await list_gaps(staff, worker.id)]

    assert kinds == ["duties_unrecorded", "residence_incomplete", "housing_missing"]


async def test_pre_entry_worker_has_no_gap(staff):
    worker = await create_worker_record(staff, arrivalDate=format_relative_date(30))

    assert await list_gaps(staff, worker["id"]) == []


async def test_only_a_done_task_records_its_duty(staff, worker):
    await create_task(staff, worker.id, category="japanese")
    task = await create_task(staff, worker.id, category="procedures")
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    gap, *_ = await list_gaps(staff, worker.id)

    assert set(gap["categories"]) == set(REQUIRED_DUTIES) - {"procedures"}


@pytest.mark.parametrize(
    ("arrival_date", "kind"), [("2020-01-01", "meeting_overdue"), (None, "arrival_date_missing")]
)
async def test_arrival_date_determines_the_meeting_gap(staff, ready_worker_id, arrival_date, kind):
    await staff.patch_json(f"/workers/{ready_worker_id}", {"arrivalDate": arrival_date})

    assert await list_gap_targets(staff, ready_worker_id) == [(kind, ready_worker_id)]


async def test_one_empty_residence_field_is_a_gap(staff, ready_worker_id):
    await save_residence_record(staff, ready_worker_id, birthDate=None)

    assert await list_gap_targets(staff, ready_worker_id) == [("residence_incomplete", ready_worker_id)]


async def test_meeting_without_the_supervisor_interview_is_a_gap(staff, ready_worker_id):
    meeting = await create_meeting(staff, ready_worker_id, workerInterview=build_interview_body())

    assert await list_gap_targets(staff, ready_worker_id) == [("interview_missing", meeting["id"])]


async def test_voided_meeting_is_not_a_gap(staff, ready_worker_id):
    meeting = await create_meeting(staff, ready_worker_id, issuesFound=True)

    await staff.patch_json(
        f"/meetings/{meeting['id']}", {"status": "voided", "correctionReason": "Duplicate"}
    )

    assert await list_gaps(staff, ready_worker_id) == []


async def test_unreported_issue_is_a_gap(staff, ready_worker_id):
    meeting = await create_meeting(
        staff,
        ready_worker_id,
        workerInterview=build_interview_body("pay"),
        supervisorInterview=build_interview_body(),
    )

    assert await list_gap_targets(staff, ready_worker_id) == [("report_pending", meeting["id"])]


async def test_only_an_overdue_deadline_is_a_gap(staff, ready_worker_id):
    await create_deadline(staff, ready_worker_id, triggerDate=format_relative_date(-14))
    deadline = await create_deadline(staff, ready_worker_id, triggerDate=format_relative_date(-15))

    assert await list_gap_targets(staff, ready_worker_id) == [("deadline_overdue", deadline["id"])]


async def test_only_an_unsigned_orientation_is_a_gap(staff, ready_worker_id):
    signed, unsigned = (
        await create_briefing(staff, ready_worker_id),
        await create_briefing(staff, ready_worker_id),
    )
    await staff.post_json(f"/briefings/{signed['id']}/signature", build_signature_body())
    await staff.patch_json(f"/tasks/{signed['taskId']}", {"status": "done"})
    await staff.patch_json(f"/tasks/{unsigned['taskId']}", {"status": "done"})

    assert await list_gap_targets(staff, ready_worker_id) == [("briefing_unsigned", unsigned["taskId"])]
