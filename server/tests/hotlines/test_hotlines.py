import pytest

from tests.support.clients import get_invalid_fields
from tests.support.dates import format_relative_date


@pytest.fixture
async def hotline(admin):
    return await admin.post_json(
        "/hotlines", {"name": "City desk", "topic": "daily_life", "phone": "089-000-0000"}
    )


async def test_worker_reads_the_corrected_number(admin, worker, hotline):
    await admin.patch_json(f"/hotlines/{hotline['id']}", {"phone": "０８９-０００-１１１１"})

    assert hotline | {"phone": "089-000-1111"} in await worker.get_items("/hotlines")


async def test_deleted_hotline_is_not_listed(admin, worker, hotline):
    await admin.delete(f"/hotlines/{hotline['id']}")

    assert hotline not in await worker.get_items("/hotlines")


async def test_check_date_cannot_be_in_the_future(admin, hotline):
    response = await admin.patch(f"/hotlines/{hotline['id']}", {"checkedOn": format_relative_date(2)})

    assert get_invalid_fields(response) == ["checkedOn"]
