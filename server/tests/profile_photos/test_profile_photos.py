from tests.support.attachments import PDF_BYTES, send_upload, upload_photo
from tests.support.buddies import pair_users
from tests.support.clients import get_invalid_fields, list_ids


async def list_photo_ids(viewer, owner):
    return await list_ids(viewer, "/profile-photos", userIds=[owner.id])


async def test_new_photo_replaces_the_previous_one(staff, worker):
    await upload_photo(worker)

    photo = await upload_photo(worker)

    assert await list_photo_ids(staff, worker) == [photo["id"]]


async def test_staff_cannot_set_a_workers_photo(staff, worker):
    await send_upload(staff, "profile_photo", worker.id)

    assert await list_photo_ids(worker, worker) == []


async def test_photo_must_be_an_image(worker):
    response = await send_upload(worker, "profile_photo", worker.id, PDF_BYTES, "photo.pdf")

    assert get_invalid_fields(response) == ["file"]


async def test_worker_can_download_their_buddys_photo(factory, worker, supporter):
    await pair_users(factory, worker, supporter)
    photo = await upload_photo(supporter)

    assert (await worker.get(f"/attachments/{photo['id']}/thumbnail")).status_code == 200


async def test_admin_does_not_see_a_workers_photo(admin, worker):
    await upload_photo(worker)

    assert await list_photo_ids(admin, worker) == []


async def test_worker_does_not_see_another_workers_photo(factory, staff, worker):
    await upload_photo(worker)

    assert await list_photo_ids(await factory.create_worker(staff), worker) == []
