import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.records import build_task_body, create_task, create_worker_record

BEFORE_APPLICATION = "2090-03-09T23:59:00+09:00"
ON_APPLICATION_DAY = "2090-03-09T15:30:00Z"


@pytest.fixture
async def pre_entry_worker_id(staff):
    return (await create_worker_record(staff, arrivalDate="2090-06-01", residenceAppDate="2090-03-10"))["id"]


@pytest.fixture
async def guidance_path(staff, pre_entry_worker_id):
    task = await create_task(staff, pre_entry_worker_id, category="guidance", scheduledAt=BEFORE_APPLICATION)
    return f"/tasks/{task['id']}"


async def test_create_task_rejects_guidance_for_employed_worker(staff, worker):
    response = await staff.post("/tasks", build_task_body(worker.id, category="guidance"))

    assert get_rejection(response) == (422, "guidance_requires_pre_entry")


async def test_create_task_rejects_guidance_on_the_application_date(staff, pre_entry_worker_id):
    body = build_task_body(pre_entry_worker_id, category="guidance", scheduledAt=ON_APPLICATION_DAY)

    assert get_rejection(await staff.post("/tasks", body)) == (422, "guidance_after_application")


async def test_reschedule_rejects_guidance_on_the_application_date(staff, guidance_path):
    response = await staff.patch(guidance_path, {"scheduledAt": ON_APPLICATION_DAY})

    assert get_rejection(response) == (422, "guidance_after_application")


async def test_guidance_outcome_can_be_recorded_after_arrival(staff, pre_entry_worker_id, guidance_path):
    await staff.patch_json(
        f"/workers/{pre_entry_worker_id}", {"employmentStatus": "employed", "arrivalDate": "2024-01-15"}
    )

    task = await staff.patch_json(guidance_path, {"status": "done", "outcome": "No deposit was paid"})

    assert task["outcome"] == "No deposit was paid"


async def test_choosing_video_creates_a_room(staff, guidance_path):
    task = await staff.patch_json(guidance_path, {"guidanceFormat": "video"})

    assert task["videoRoomId"] is not None


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"category": "transport"}, "place"),
        ({"title": None}, "title"),
        ({"templateKey": "bank_account"}, "templateKey"),
        ({"guidanceFormat": "video"}, "guidanceFormat"),
    ],
)
async def test_create_task_names_the_field_that_breaks_a_rule(staff, worker, fields, expected_field):
    response = await staff.post("/tasks", build_task_body(worker.id, **fields))

    assert get_invalid_fields(response) == [expected_field]


async def test_assignee_must_belong_to_the_organisation(factory, staff, worker):
    other_staff = await factory.create_staff()

    response = await staff.post("/tasks", build_task_body(worker.id, assigneeId=other_staff.id))

    assert get_invalid_fields(response) == ["assigneeId"]


async def test_worker_cannot_read_the_task_of_a_colleague(factory, staff, worker):
    task = await create_task(staff, (await factory.create_worker(staff)).id)

    assert (await worker.get(f"/tasks/{task['id']}")).status_code == 404
