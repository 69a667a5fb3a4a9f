import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update

from otonari.core.runtime import open_transaction
from otonari.users.models import Role, User
from tests.support.accounts import deactivate_user, delete_account
from tests.support.clients import get_rejection
from tests.support.factory import generate_email


@pytest.fixture
async def last_admin(runtime, admin):
    """The only admin who can sign in by email."""
    async with open_transaction(runtime) as transaction:
        await transaction.execute(
            update(User).where(User.role == Role.ADMIN, User.id != UUID(admin.id)).values(email=None)
        )
    return admin


async def test_deactivation_revokes_the_token(admin, staff):
    await deactivate_user(admin, staff)

    assert (await staff.get("/me")).status_code == 401


async def test_deactivation_disconnects_the_open_socket(admin, staff, connect_socket):
    socket = await connect_socket(staff)

    await deactivate_user(admin, staff)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_deactivated_user_receives_no_sign_in_code(anonymous, admin, staff, mail_gateway):
    await deactivate_user(admin, staff)

    await anonymous.post_json("/auth/email-code", {"email": staff.user["email"]})

    assert mail_gateway.list_emails(staff.user["email"]) == []


async def test_reactivated_user_can_sign_in_again(factory, admin, staff):
    await deactivate_user(admin, staff)

    await admin.post_json(f"/users/{staff.id}/reactivate")

    assert (await (await factory.sign_in(staff.id)).get("/me")).status_code == 200


async def test_admin_cannot_read_a_worker_account(admin, worker):
    assert (await admin.get(f"/users/{worker.id}")).status_code == 404


async def test_cases_of_a_deleted_staff_member_are_assigned_to_the_support_lead(factory, staff):
    colleague = await factory.create_colleague(staff)
    worker = await factory.create_worker(colleague)

    await delete_account(colleague)

    assert (await staff.get_json(f"/workers/{worker.id}"))["assignedStaffId"] == staff.id


async def test_organisation_is_flagged_when_its_lead_is_deactivated(admin, staff):
    await deactivate_user(admin, staff)

    totals = await admin.get_json("/compliance/totals", orgId=staff.user["orgId"])
    assert totals["organisationsWithoutLead"] == 1


async def test_new_support_lead_is_assigned_the_cases_of_the_previous_one(factory, admin, staff, worker):
    colleague = await factory.create_colleague(staff)
    await deactivate_user(admin, staff)

    await admin.patch_json(f"/organisations/{staff.user['orgId']}", {"supportLeadId": colleague.id})

    assert (await colleague.get_json(f"/workers/{worker.id}"))["assignedStaffId"] == colleague.id


async def test_last_admin_cannot_delete_their_account(last_admin):
    assert get_rejection(await last_admin.delete("/me")) == (409, "last_admin")


async def test_last_admin_cannot_be_deactivated(last_admin):
    assert get_rejection(await last_admin.post(f"/users/{last_admin.id}/deactivate")) == (409, "last_admin")


async def test_last_admin_cannot_remove_their_email(last_admin):
    assert get_rejection(await last_admin.patch("/me", {"email": None})) == (409, "last_admin")


async def test_admin_who_has_never_signed_in_does_not_replace_the_last_one(last_admin):
    await last_admin.post_json(
        "/invites", {"role": "admin", "displayName": "Yano", "email": generate_email()}
    )

    assert get_rejection(await last_admin.delete("/me")) == (409, "last_admin")


async def test_last_two_admins_cannot_delete_their_accounts_concurrently(factory, last_admin):
    other_admin = await factory.create_user("admin")

    responses = await asyncio.gather(last_admin.delete("/me"), other_admin.delete("/me"))

    assert sorted(response.status_code for response in responses) == [204, 409]
