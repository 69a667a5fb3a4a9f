import pytest

from tests.support.clients import get_invalid_fields
from tests.support.records import create_meeting, create_report, create_task


async def test_staff_see_the_phone_number_that_a_worker_enters(staff, worker):
    await worker.patch_json("/me", {"phone": "０９０-１２３４-５６７８"})

    assert (await staff.get_json(f"/workers/{worker.id}"))["phone"] == "090-1234-5678"


@pytest.mark.parametrize("field", ["email", "phone"])
async def test_contact_detail_can_be_removed(factory, field):
    supporter = await factory.create_user("supporter", phone="090-0000-0000")

    await supporter.patch_json("/me", {field: None})

    assert (await supporter.get_json("/me"))[field] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", " "), ("displayName", None), ("phone", "none"), ("role", "admin"), ("approved", True)],
)
async def test_profile_update_rejects_an_invalid_field(worker, field, value):
    assert get_invalid_fields(await worker.patch("/me", {field: value})) == [field]


async def test_session_list_marks_the_current_device(factory, worker):
    await factory.sign_in(worker.id)

    assert [session["isCurrent"] for session in await worker.get_items("/me/sessions")] == [False, True]


async def test_remote_sign_out_revokes_that_device_only(factory, worker):
    other_device = await factory.sign_in(worker.id)
    [other_session, _] = await worker.get_items("/me/sessions")

    await worker.delete(f"/me/sessions/{other_session['id']}")

    assert [(await client.get("/me")).status_code for client in (worker, other_device)] == [200, 401]


async def test_export_contains_the_workers_own_records(factory, staff, worker):
    own_task = await create_task(staff, worker.id)
    await create_task(staff, (await factory.create_worker(staff)).id)

    export = await worker.get_json("/me/export")

    assert export["records"]["tasks"] == [await worker.get_json(f"/tasks/{own_task['id']}")]


async def test_export_omits_what_the_worker_may_not_read(staff, worker):
    await create_report(staff, worker.id, summary="Confidential finding")

    assert "Confidential finding" not in str(await worker.get_json("/me/export"))


@pytest.mark.parametrize("role", ["staff", "supporter", "admin"])
async def test_export_of_another_role_contains_no_worker_record(staff, worker, supporter, admin, role):
    await create_meeting(staff, worker.id)

    export = await {"staff": staff, "supporter": supporter, "admin": admin}[role].get_json("/me/export")

    assert worker.id not in str(export)
