import pytest

from otonari.core.i18n import load_catalog
from otonari.interviews.items import ITEMS
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.interviews import build_answers, build_interview_body
from tests.support.records import build_meeting_body, create_meeting


@pytest.mark.parametrize("prefix", ["workerQuestions", "supervisorQuestions", "interviewItems"])
def test_catalog_has_the_items_in_form_order(prefix):
    keys = [key for key in load_catalog("en") if key.startswith(f"{prefix}.")]

    assert keys == [f"{prefix}.{item}" for item in ITEMS]


async def test_meeting_returns_the_interview_with_its_interviewer(staff, worker):
    interview = build_interview_body(language="vi", interpreterName="Pham Lien")

    meeting = await create_meeting(staff, worker.id, workerInterview=interview)

    assert meeting["workerInterview"] == interview | {
        "interviewerName": "Test staff",
        "interviewerRole": "support_lead",
    }


async def test_colleague_is_recorded_as_support_staff(factory, staff, worker):
    colleague = await factory.create_colleague(staff)

    meeting = await create_meeting(colleague, worker.id, workerInterview=build_interview_body())

    assert meeting["workerInterview"]["interviewerRole"] == "support_staff"


@pytest.mark.parametrize("field", ["workerInterview", "supervisorInterview"])
@pytest.mark.parametrize(
    ("item_number", "expected"), [(1, True), (14, True), (15, False), (16, False), (17, True), (18, False)]
)
async def test_problem_sets_issues_found_by_item(staff, worker, field, item_number, expected):
    meeting = await create_meeting(staff, worker.id, **{field: build_interview_body(ITEMS[item_number - 1])})

    assert meeting["issuesFound"] is expected


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"answers": {"pay": {"hasProblem": False}}}, "workerInterview.answers"),
        ({"answers": build_answers() | {"pay": {"hasProblem": True}}}, "workerInterview.answers.pay.details"),
        ({"heldOn": format_relative_date(2)}, "workerInterview"),
        ({"language": "xx"}, "workerInterview.language"),
    ],
)
async def test_invalid_interview_is_rejected(staff, worker, fields, expected_field):
    body = build_meeting_body(worker.id, workerInterview=build_interview_body(**fields))

    assert get_invalid_fields(await staff.post("/meetings", body)) == [expected_field]


async def test_worker_reads_their_own_interview_only(staff, worker):
    meeting = await create_meeting(
        staff,
        worker.id,
        workerInterview=build_interview_body("pay"),
        supervisorInterview=build_interview_body("leave"),
    )

    response = await worker.get(f"/meetings/{meeting['id']}")

    assert "About pay" in response.text
    assert "About leave" not in response.text


async def test_adding_a_missing_interview_needs_no_reason(staff, worker):
    meeting = await create_meeting(staff, worker.id, workerInterview=build_interview_body())
    interview = build_interview_body()

    updated = await staff.patch_json(f"/meetings/{meeting['id']}", {"supervisorInterview": interview})

    assert updated["supervisorInterview"]["id"] == interview["id"]
    assert updated["workerInterview"] == meeting["workerInterview"]


async def test_added_interview_with_a_problem_increments_the_pending_report_count(staff, worker):
    meeting = await create_meeting(staff, worker.id)

    await staff.patch_json(f"/meetings/{meeting['id']}", {"supervisorInterview": build_interview_body("pay")})

    assert (await staff.get_json(f"/workers/{worker.id}"))["pendingReportCount"] == 1


async def test_changing_an_interview_needs_a_reason(staff, worker):
    interview = build_interview_body()
    meeting = await create_meeting(staff, worker.id, workerInterview=interview)

    response = await staff.patch(
        f"/meetings/{meeting['id']}", {"workerInterview": interview | {"language": "vi"}}
    )

    assert get_invalid_fields(response) == ["correctionReason"]


async def test_removing_an_interview_needs_a_reason(staff, worker):
    meeting = await create_meeting(staff, worker.id, workerInterview=build_interview_body())

    response = await staff.patch(f"/meetings/{meeting['id']}", {"workerInterview": None})

    assert get_invalid_fields(response) == ["correctionReason"]


async def test_issues_found_stays_set_while_an_interview_has_a_problem(staff, worker):
    meeting = await create_meeting(staff, worker.id, workerInterview=build_interview_body("pay"))

    updated = await staff.patch_json(
        f"/meetings/{meeting['id']}", {"issuesFound": False, "correctionReason": "Typo"}
    )

    assert updated["issuesFound"] is True


async def test_correction_from_an_outdated_interview_conflicts(staff, worker):
    interview = build_interview_body()
    meeting = await create_meeting(staff, worker.id, workerInterview=interview)
    path = f"/meetings/{meeting['id']}"
    body = {"correctionReason": "Typo", "baseValues": {"workerInterview": interview}}
    await staff.patch_json(path, body | {"workerInterview": interview | {"language": "vi"}})

    response = await staff.patch(path, body | {"workerInterview": interview | {"language": "id"}})

    assert get_rejection(response) == (409, "edit_conflict")


async def test_interview_id_of_another_meeting_is_rejected(staff, worker):
    interview = build_interview_body()
    await create_meeting(staff, worker.id, workerInterview=interview)

    response = await staff.post("/meetings", build_meeting_body(worker.id, workerInterview=interview))

    assert get_rejection(response) == (409, "duplicate_record")


async def test_one_id_for_both_interviews_is_rejected(staff, worker):
    interview = build_interview_body()
    body = build_meeting_body(worker.id, workerInterview=interview, supervisorInterview=interview)

    assert get_rejection(await staff.post("/meetings", body)) == (409, "duplicate_record")


async def test_report_needed_with_an_added_no_problem_interview_is_rejected(staff, worker):
    meeting = await create_meeting(staff, worker.id)

    response = await staff.patch(
        f"/meetings/{meeting['id']}", {"reportNeeded": True, "workerInterview": build_interview_body()}
    )

    assert get_rejection(response) == (422, "report_requires_issues")
