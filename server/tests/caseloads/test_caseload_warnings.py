import pytest

from tests.support.records import create_worker_record


async def create_workers(staff, employer_names):
    for employer_name in employer_names:
        await create_worker_record(staff, employerName=employer_name)


async def list_warned_staff_ids(client):
    return [caseload["id"] for caseload in (await client.get_json("/caseload-warnings"))["staff"]]


@pytest.fixture
async def overloaded_staff(factory, staff):
    assigned_staff = await factory.create_colleague(staff)
    await create_workers(assigned_staff, "ABCDEFGHIJ")
    return assigned_staff


@pytest.mark.parametrize(
    ("employer_names", "expected_count"),
    [("A" * 49, 0), ("A" * 50, 1), ("ABCDEFGHI", 0), ("ABCDEFGHIJ", 1)],
    ids=["49 workers", "50 workers", "9 employers", "10 employers"],
)
async def test_warning_starts_above_either_limit(staff, employer_names, expected_count):
    await create_workers(staff, employer_names)

    assert len(await list_warned_staff_ids(staff)) == expected_count


async def test_support_lead_sees_only_their_organisation(staff, overloaded_staff):
    assert await list_warned_staff_ids(staff) == [overloaded_staff.id]


async def test_admin_sees_the_warning(admin, overloaded_staff):
    assert overloaded_staff.id in await list_warned_staff_ids(admin)


async def test_other_staff_see_no_warning(overloaded_staff):
    assert await list_warned_staff_ids(overloaded_staff) == []
