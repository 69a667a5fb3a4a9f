import pytest

from tests.support.attachments import list_stored_files, send_upload, upload_file
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.records import create_task


async def list_document_ids(client, worker):
    documents = await client.get_items("/attachments", parentType="document", parentId=worker.id)
    return [document["id"] for document in documents]


async def test_worker_list_omits_staff_only_documents(staff, worker):
    shared_document = await upload_file(staff, "document", worker.id)
    await upload_file(staff, "document", worker.id, isStaffOnly=True)

    assert await list_document_ids(worker, worker) == [shared_document["id"]]


@pytest.mark.parametrize("suffix", ["", "/content", "/thumbnail"])
async def test_worker_cannot_read_a_document_that_becomes_staff_only(staff, worker, suffix):
    path = f"/attachments/{(await upload_file(staff, 'document', worker.id))['id']}"

    await staff.patch_json(path, {"isStaffOnly": True})

    assert (await worker.get(path + suffix)).status_code == 404


async def test_worker_cannot_download_a_coworkers_document(factory, staff, worker):
    document = await upload_file(worker, "document", worker.id)
    coworker = await factory.create_worker(staff)

    assert (await coworker.get(f"/attachments/{document['id']}/content")).status_code == 404


async def test_worker_cannot_upload_a_staff_only_document(worker):
    response = await send_upload(worker, "document", worker.id, isStaffOnly=True)

    assert get_invalid_fields(response) == ["isStaffOnly"]


async def test_worker_cannot_attach_to_a_task(staff, worker):
    task = await create_task(staff, worker.id)

    assert get_rejection(await send_upload(worker, "task", task["id"])) == (403, "attachments_read_only")


async def test_worker_cannot_delete_a_document_from_staff(staff, worker):
    document = await upload_file(staff, "document", worker.id)

    response = await worker.delete(f"/attachments/{document['id']}")

    assert get_rejection(response) == (403, "attachments_read_only")


async def test_rename_keeps_the_extension(worker):
    document = await upload_file(worker, "document", worker.id)

    renamed_document = await worker.patch_json(f"/attachments/{document['id']}", {"fileName": "給与明細"})

    assert renamed_document["fileName"] == "給与明細.jpg"


async def test_deleting_an_attachment_removes_its_files(runtime, worker):
    earlier_files = list_stored_files(runtime)
    document = await upload_file(worker, "document", worker.id)

    await worker.delete(f"/attachments/{document['id']}")

    assert list_stored_files(runtime) == earlier_files


async def test_deleting_a_duty_override_removes_its_scan(runtime, staff, worker):
    earlier_files = list_stored_files(runtime)
    body = {"category": "guidance", "kind": "completed_earlier", "completedOn": format_relative_date(-90)}
    override = await staff.post_json("/duty-overrides", body | {"workerId": worker.id})
    await upload_file(staff, "duty_override", override["id"])

    await staff.delete(f"/duty-overrides/{override['id']}")

    assert list_stored_files(runtime) == earlier_files


async def test_documents_stay_in_the_case_after_account_deletion(staff, worker):
    document = await upload_file(worker, "document", worker.id)

    (await worker.delete("/me")).raise_for_status()

    assert (await staff.get_json(f"/attachments/{document['id']}"))["uploadedByName"] == "Deleted user"


async def test_upload_emits_resource_changed_to_the_worker(staff, worker, connect_socket):
    worker_socket = await connect_socket(worker)

    await upload_file(staff, "document", worker.id)

    assert await worker_socket.wait_for_event("resource:changed") == {"resources": ["attachments"]}
