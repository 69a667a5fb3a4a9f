import asyncio
from uuid import UUID

import pytest

from otonari.accounts import closure
from otonari.core.runtime import open_transaction
from otonari.users.models import User
from tests.support.accounts import deactivate_user
from tests.support.clients import get_invalid_fields, list_ids
from tests.support.notifications import list_notifications
from tests.support.waiting import is_blocking_another_transaction, wait_until


@pytest.fixture
async def colleague(factory, staff):
    return await factory.create_colleague(staff, display_name="Mori")


async def assign_workers(staff, workers, assignee):
    body = {"workerIds": [worker.id for worker in workers], "assignedStaffId": assignee.id}
    return await staff.post("/workers/assignments", body)


async def test_update_assigns_one_case(staff, worker, colleague):
    case = await staff.patch_json(f"/workers/{worker.id}", {"assignedStaffId": colleague.id})

    assert case["assignedStaffName"] == "Mori"


async def test_bulk_assignment_moves_only_the_listed_cases(factory, staff, worker, colleague):
    moved_workers = [await factory.create_worker(staff) for _ in range(2)]

    await assign_workers(staff, moved_workers, colleague)

    assert await list_ids(staff, "/workers", assignedStaffId=staff.id) == [worker.id]


async def test_bulk_assignment_sends_one_notification(factory, staff, worker, colleague):
    await assign_workers(staff, [worker, await factory.create_worker(staff)], colleague)

    assert len(await list_notifications(colleague, "cases_assigned")) == 1


async def test_one_case_of_another_organisation_cancels_the_assignment(factory, staff, worker, colleague):
    other_worker = await factory.create_worker(await factory.create_staff())

    await assign_workers(staff, [worker, other_worker], colleague)

    assert await list_ids(staff, "/workers", assignedStaffId=colleague.id) == []


async def test_case_cannot_be_assigned_to_staff_of_another_organisation(factory, staff, worker):
    response = await assign_workers(staff, [worker], await factory.create_staff())

    assert get_invalid_fields(response) == ["assignedStaffId"]


async def test_case_cannot_be_assigned_to_a_deactivated_staff_member(admin, staff, worker, colleague):
    await deactivate_user(admin, colleague)

    assert get_invalid_fields(await assign_workers(staff, [worker], colleague)) == ["assignedStaffId"]


async def test_assignment_during_a_deactivation_is_rejected(runtime, admin, staff, worker, colleague):
    async with open_transaction(runtime) as transaction:
        actor, user = [await transaction.get_one(User, UUID(client.id)) for client in (admin, colleague)]
        await closure.deactivate_user(transaction, actor, user)
        assignment = asyncio.create_task(assign_workers(staff, [worker], colleague))
        await wait_until(lambda: is_blocking_another_transaction(transaction))

    assert get_invalid_fields(await assignment) == ["assignedStaffId"]


@pytest.mark.parametrize("case_count", [1, 2])
async def test_assignment_opens_one_support_plan_deadline(factory, staff, colleague, case_count):
    await assign_workers(staff, [await factory.create_worker(staff) for _ in range(case_count)], colleague)

    assert [deadline["kind"] for deadline in await staff.get_items("/deadlines")] == ["support_plan_change"]
