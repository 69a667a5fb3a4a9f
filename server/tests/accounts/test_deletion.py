import asyncio
import logging
from secrets import randbelow
from uuid import uuid4

import pytest
from sqlalchemy import text

from otonari.core.orm import Base
from otonari.core.runtime import open_transaction
from tests.support.accounts import delete_account, read_latest_code
from tests.support.attachments import list_stored_files, upload_photo
from tests.support.buddies import pair_users
from tests.support.chat import create_message, open_case_thread, open_direct_thread
from tests.support.clients import get_rejection
from tests.support.consultations import create_consultation
from tests.support.factory import generate_email
from tests.support.job_change import create_job_change_case
from tests.support.records import create_meeting, create_task, create_worker_record


async def find_tables_containing(runtime, values):
    async with open_transaction(runtime) as transaction:
        return [
            table_name
            for table_name in Base.metadata.tables
            if await transaction.scalar(
                text(f"SELECT count(*) FROM {table_name} AS record WHERE record::text ILIKE ANY (:patterns)"),
                {"patterns": [f"%{value}%" for value in values]},
            )
        ]


async def assign_unique_details(client):
    """Return the client's name, email and phone, none of which any other test uses."""
    account = await client.patch_json(
        "/me", {"displayName": uuid4().hex, "phone": f"+81{randbelow(10**12):012d}"}
    )
    return [account["displayName"], account["email"], account["phone"]]


async def create_shared_history(factory, admin, staff, worker, supporter):
    await pair_users(factory, worker, supporter)
    await create_task(staff, worker.id, assigneeId=staff.id)
    await create_meeting(staff, worker.id, heldAt="2020-04-01T10:00:00+09:00")
    await admin.post_json(f"/compliance/{worker.id}/remind")
    await create_consultation(worker)
    await create_job_change_case(staff, worker.id)
    await create_message(factory.runtime, staff, await open_case_thread(worker))
    await create_message(factory.runtime, worker, await open_direct_thread(worker, supporter))


@pytest.mark.parametrize("role", ["worker", "staff", "supporter", "admin"])
async def test_deletion_leaves_no_name_or_contact_detail_in_any_table_or_log(
    runtime, factory, admin, staff, supporter, caplog, capfd, role
):
    caplog.set_level(logging.DEBUG)
    await factory.create_user("admin")
    worker = await factory.create_worker(staff, email=generate_email())
    client = {"worker": worker, "staff": staff, "supporter": supporter, "admin": admin}[role]
    details = await assign_unique_details(client)
    await create_shared_history(factory, admin, staff, worker, supporter)
    assert "users" in await find_tables_containing(runtime, details)

    await delete_account(client)

    log_output = caplog.text + "".join(capfd.readouterr())
    assert await find_tables_containing(runtime, details) == []
    assert [detail for detail in details if detail in log_output] == []


async def test_deletion_revokes_the_tokens_of_every_device(factory, worker):
    other_device = await factory.sign_in(worker.id)

    await delete_account(worker)

    assert [(await client.get("/me")).status_code for client in (worker, other_device)] == [401, 401]


async def test_deletion_disconnects_the_open_socket(worker, connect_socket):
    socket = await connect_socket(worker)

    await delete_account(worker)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_code_requested_before_deletion_does_not_sign_in(anonymous, supporter, mail_gateway):
    email = supporter.user["email"]
    await anonymous.post_json("/auth/email-code", {"email": email})
    await delete_account(supporter)

    response = await anonymous.post(
        "/auth/verify", {"email": email, "code": read_latest_code(mail_gateway, email)}
    )

    assert get_rejection(response) == (422, "invalid_email_code")


async def test_meeting_keeps_its_summary_under_deleted_user(staff, worker):
    await create_meeting(staff, worker.id, summary="In good health")

    await delete_account(worker)

    [meeting] = await staff.get_items("/meetings", workerId=worker.id)
    assert (meeting["workerName"], meeting["summary"]) == ("Deleted user", "In good health")


async def test_case_stays_on_the_dashboard_under_its_case_number(staff, worker):
    [case_before] = await staff.get_items("/workers")

    await delete_account(worker)

    assert await staff.get_items("/workers") == [
        case_before | {"displayName": "Deleted user", "isActive": False}
    ]


async def test_staff_cannot_restore_a_deleted_name(staff, worker):
    await delete_account(worker)

    response = await staff.patch(f"/workers/{worker.id}", {"displayName": "Sukardi"})

    assert get_rejection(response) == (409, "account_inactive")


async def test_concurrent_profile_edit_does_not_restore_deleted_data(staff, worker):
    await asyncio.gather(worker.delete("/me"), worker.patch("/me", {"phone": "090-0000-0000"}))

    assert (await staff.get_json(f"/workers/{worker.id}"))["phone"] is None


async def test_deletion_frees_the_email_address(staff, supporter):
    await delete_account(supporter)

    new_worker = await create_worker_record(staff, email=supporter.user["email"])

    assert new_worker["email"] == supporter.user["email"]


async def test_deletion_removes_the_photo_from_disk(runtime, worker):
    files_before = list_stored_files(runtime)
    await upload_photo(worker)

    await delete_account(worker)

    assert list_stored_files(runtime) == files_before
