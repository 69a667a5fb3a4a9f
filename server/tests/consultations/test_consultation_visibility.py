import pytest

from tests.support.attachments import upload_file
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.consultations import build_consultation_body, create_consultation
from tests.support.notifications import list_notifications


@pytest.fixture
async def assigned_staff(factory, staff):
    return await factory.create_colleague(staff)


@pytest.fixture
async def other_staff(factory, staff):
    return await factory.create_colleague(staff)


@pytest.fixture
async def worker(factory, assigned_staff):
    """A worker whose assigned staff member is not `staff`, the support lead."""
    return await factory.create_worker(assigned_staff)


@pytest.fixture
async def private_consultation(worker, assigned_staff):
    return await create_consultation(worker, soleReaderId=assigned_staff.id)


async def count_visible(*clients):
    return [len(await client.get_items("/consultations")) for client in clients]


async def test_only_the_assigned_staff_member_and_the_lead_read_it(
    staff, assigned_staff, other_staff, worker
):
    await create_consultation(worker)

    assert await count_visible(staff, assigned_staff, other_staff) == [1, 1, 0]


async def test_reader_list_names_both_readers(staff, assigned_staff, other_staff, worker):
    readers = await worker.get_items("/consultations/readers", workerId=worker.id)

    assert {reader["id"] for reader in readers} == {staff.id, assigned_staff.id}


async def test_sole_reader_excludes_the_lead(staff, assigned_staff, private_consultation):
    assert await count_visible(staff, assigned_staff) == [0, 1]


async def test_excluded_lead_receives_no_notification_or_count(staff, private_consultation):
    assert await list_notifications(staff, "consultation_created") == []
    assert await staff.get_json("/consultations/counts") == {"open": 0}


async def test_excluded_lead_cannot_read_the_photo(staff, worker, private_consultation):
    attachment = await upload_file(worker, "consultation", private_consultation["id"])

    assert (await staff.get(f"/attachments/{attachment['id']}/content")).status_code == 404


async def test_sole_reader_must_be_one_of_the_readers(other_staff, worker):
    response = await worker.post(
        "/consultations", build_consultation_body(worker.id, soleReaderId=other_staff.id)
    )

    assert get_invalid_fields(response) == ["soleReaderId"]


async def test_worker_shares_with_the_other_reader(staff, worker, private_consultation):
    await worker.patch_json(f"/consultations/{private_consultation['id']}", {"soleReaderId": None})

    assert await count_visible(staff) == [1]


async def test_staff_cannot_change_the_readers(assigned_staff, private_consultation):
    response = await assigned_staff.patch(
        f"/consultations/{private_consultation['id']}", {"soleReaderId": None}
    )

    assert get_rejection(response) == (403, "forbidden")


async def test_worker_is_notified_when_the_sole_reader_leaves(
    staff, assigned_staff, worker, private_consultation
):
    await assigned_staff.delete("/me")

    assert len(await list_notifications(worker, "consultation_reader_left")) == 1
    assert await count_visible(staff) == [0]


async def test_response_flags_an_inactive_sole_reader(assigned_staff, worker, private_consultation):
    await assigned_staff.delete("/me")

    [consultation] = await worker.get_items("/consultations")
    assert (private_consultation["isSoleReaderInactive"], consultation["isSoleReaderInactive"]) == (
        False,
        True,
    )


async def test_sharing_clears_the_inactive_sole_reader_flag(assigned_staff, worker, private_consultation):
    await assigned_staff.delete("/me")

    shared = await worker.patch_json(f"/consultations/{private_consultation['id']}", {"soleReaderId": None})

    assert shared["isSoleReaderInactive"] is False


async def test_reassignment_moves_the_access(staff, assigned_staff, other_staff, worker):
    await create_consultation(worker)

    await staff.patch_json(f"/workers/{worker.id}", {"assignedStaffId": other_staff.id})

    assert await count_visible(assigned_staff, other_staff) == [0, 1]


async def test_access_reset_hides_earlier_consultations(factory, staff, worker, private_consultation):
    await staff.post_json(f"/workers/{worker.id}/invite")
    new_session = await factory.sign_in(worker.id)

    later_consultation = await create_consultation(new_session)

    assert await new_session.get_items("/consultations") == [later_consultation]


async def test_other_staff_cannot_log_a_consultation(other_staff, worker):
    response = await other_staff.post("/consultations", build_consultation_body(worker.id, channel="phone"))

    assert get_rejection(response) == (403, "not_consultation_reader")
