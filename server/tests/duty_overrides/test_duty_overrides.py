import pytest

from tests.support.clients import get_invalid_fields
from tests.support.duty_overrides import build_override_body


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"reason": ""}, "reason"),
        ({"kind": "completed_earlier"}, "completedOn"),
        ({"kind": "completed_earlier", "completedOn": "2090-01-01"}, "completedOn"),
        ({"category": "meeting"}, "category"),
    ],
)
async def test_invalid_override_names_its_field(staff, worker, fields, expected_field):
    response = await staff.post("/duty-overrides", build_override_body(worker.id, **fields))

    assert get_invalid_fields(response) == [expected_field]


async def test_deleted_override_is_not_listed(staff, worker):
    override = await staff.post_json("/duty-overrides", build_override_body(worker.id))

    await staff.delete(f"/duty-overrides/{override['id']}")

    assert await worker.get_items("/duty-overrides", workerId=worker.id) == []
