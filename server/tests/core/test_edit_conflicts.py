import pytest

from tests.support.records import create_task


@pytest.fixture
async def task_path(staff, worker):
    return f"/tasks/{(await create_task(staff, worker.id, place='Bank'))['id']}"


async def test_outdated_base_value_returns_the_current_value(staff, task_path):
    response = await staff.patch(task_path, {"place": "City hall", "baseValues": {"place": "Office"}})

    assert (response.status_code, response.json()["currentValues"]) == (409, {"place": "Bank"})


@pytest.mark.parametrize(
    "body",
    [
        {"place": "City hall", "baseValues": {"place": "Bank"}},
        {"place": "Bank", "baseValues": {"place": "Office"}},
        {"outcome": "Opened", "baseValues": {"outcome": ""}},
    ],
    ids=["current base", "same new value", "empty base for null"],
)
async def test_compatible_edit_is_not_a_conflict(staff, task_path, body):
    assert (await staff.patch(task_path, body)).status_code == 200


async def test_conflict_reports_a_cleared_value(staff, task_path):
    await staff.patch_json(task_path, {"place": None})

    response = await staff.patch(task_path, {"place": "City hall", "baseValues": {"place": "Bank"}})

    assert response.json()["currentValues"] == {"place": None}
