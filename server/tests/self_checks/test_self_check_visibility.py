from uuid import UUID

import pytest
from sqlalchemy import select

from otonari.audit.models import AuditEvent
from otonari.core.runtime import open_transaction
from tests.support.accounts import reset_access
from tests.support.clients import get_invalid_fields
from tests.support.notifications import list_notifications
from tests.support.self_checks import build_self_check_body, create_self_check, make_meeting_due


@pytest.fixture
async def assigned_staff(factory, staff):
    return await factory.create_colleague(staff)


@pytest.fixture
async def other_staff(factory, staff):
    return await factory.create_colleague(staff)


@pytest.fixture
async def worker(factory, assigned_staff):
    return await factory.create_worker(assigned_staff)


async def count_self_checks(worker, *clients):
    return [len(await client.get_items("/self-checks", workerId=worker.id)) for client in clients]


async def count_notifications(*clients):
    return [len(await list_notifications(client, "self_check_flagged")) for client in clients]


async def test_only_the_lead_and_the_assigned_staff_read_it(staff, assigned_staff, other_staff, worker):
    await create_self_check(staff, worker)

    assert await count_self_checks(worker, staff, assigned_staff, other_staff) == [1, 1, 0]


async def test_sole_reader_excludes_the_lead(staff, assigned_staff, worker):
    await create_self_check(staff, worker, soleReaderId=assigned_staff.id)

    assert await count_self_checks(worker, staff, assigned_staff) == [0, 1]


async def test_worker_narrows_the_readers_afterwards(staff, assigned_staff, worker):
    self_check = await create_self_check(staff, worker)

    await worker.patch_json(f"/self-checks/{self_check['id']}", {"soleReaderId": staff.id})

    assert await count_self_checks(worker, staff, assigned_staff) == [1, 0]


async def test_worker_is_notified_when_the_sole_reader_leaves(staff, assigned_staff, worker):
    await create_self_check(staff, worker, soleReaderId=assigned_staff.id)

    await assigned_staff.delete("/me")

    assert len(await list_notifications(worker, "self_check_reader_left")) == 1


async def test_other_staff_cannot_be_the_sole_reader(staff, other_staff, worker):
    await make_meeting_due(staff, worker)

    response = await worker.post("/self-checks", build_self_check_body(soleReaderId=other_staff.id))

    assert get_invalid_fields(response) == ["soleReaderId"]


async def test_flagged_item_notifies_the_readers_only(staff, assigned_staff, worker):
    await create_self_check(staff, worker, soleReaderId=staff.id)

    assert await count_notifications(staff, assigned_staff) == [1, 0]


async def test_self_check_without_a_problem_sends_no_notification(staff, worker):
    await create_self_check(staff, worker, answers={"pay": {"hasProblem": False}})

    assert await count_notifications(staff) == [0]


async def test_self_check_creates_no_audit_event(runtime, staff, worker):
    self_check = await create_self_check(staff, worker)

    async with open_transaction(runtime) as transaction:
        event = await transaction.scalar(
            select(AuditEvent).where(AuditEvent.record_id == UUID(self_check["id"]))
        )

    assert event is None


async def test_access_reset_hides_earlier_self_checks_from_the_new_session_only(factory, staff, worker):
    await create_self_check(staff, worker)

    new_session = await reset_access(factory, staff, worker)

    assert await count_self_checks(worker, new_session, staff) == [0, 1]


async def test_self_check_after_an_access_reset_keeps_the_earlier_one(factory, staff, worker):
    await create_self_check(staff, worker)
    new_session = await reset_access(factory, staff, worker)

    await new_session.post_json("/self-checks", build_self_check_body())

    assert await count_self_checks(worker, new_session, staff) == [1, 2]
