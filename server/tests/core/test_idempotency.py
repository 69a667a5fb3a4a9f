import asyncio

from tests.support.clients import get_rejection
from tests.support.records import build_task_body, build_worker_body, create_task

HEADERS = {"Idempotency-Key": "entry-1"}


async def test_concurrent_replays_create_one_record(staff):
    responses = await asyncio.gather(
        *(staff.post("/workers", build_worker_body(), headers=HEADERS) for _ in range(4))
    )

    [worker] = await staff.get_items("/workers")
    assert {response.json()["id"] for response in responses} == {worker["id"]}


async def test_late_replay_does_not_undo_a_later_edit(staff, worker):
    task_path = f"/tasks/{(await create_task(staff, worker.id))['id']}"
    await staff.patch(task_path, {"place": "Bank"}, headers=HEADERS)
    await staff.patch(task_path, {"place": "Post office"})

    response = await staff.patch(task_path, {"place": "Bank"}, headers=HEADERS)

    assert response.json()["place"] == "Post office"


async def test_rejected_request_does_not_consume_its_key(staff, worker):
    await staff.post("/tasks", build_task_body(worker.id, category="transport"), headers=HEADERS)

    response = await staff.post("/tasks", build_task_body(worker.id), headers=HEADERS)

    assert response.status_code == 201


async def test_keys_are_scoped_to_their_user(factory, staff):
    colleague = await factory.create_colleague(staff)

    await staff.post("/workers", build_worker_body(), headers=HEADERS)
    await colleague.post("/workers", build_worker_body(), headers=HEADERS)

    assert len(await staff.get_items("/workers")) == 2


async def test_existing_id_without_a_key_is_a_conflict(staff, worker):
    task = await create_task(staff, worker.id)

    response = await staff.post("/tasks", build_task_body(worker.id, id=task["id"]))

    assert get_rejection(response) == (409, "duplicate_record")
