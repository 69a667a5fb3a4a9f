import asyncio

import pytest

from tests.support.clients import get_invalid_fields

TYPHOON_BODY = {"audience": "all", "templateKey": "typhoon"}


async def create_announcement(staff, **fields):
    return await staff.post_json("/announcements", TYPHOON_BODY | fields)


async def list_recipient_ids(staff, announcement, has_read):
    recipients = await staff.get_items(f"/announcements/{announcement['id']}/recipients", hasRead=has_read)
    return [recipient["id"] for recipient in recipients]


async def test_template_is_pushed_in_each_workers_language(runtime, factory, staff, worker):
    japanese_reader = await factory.create_worker(staff, language="ja")

    await create_announcement(staff)

    assert runtime.gateways.push.list_pushes(worker.id)[0].body.startswith("A typhoon is coming.")
    assert runtime.gateways.push.list_pushes(japanese_reader.id)[0].body.startswith("台風が近づいています。")


async def test_staff_see_who_has_read(factory, staff, worker):
    other_worker = await factory.create_worker(staff)
    announcement = await create_announcement(staff)

    await worker.post_json(f"/announcements/{announcement['id']}/read")

    assert await list_recipient_ids(staff, announcement, has_read=True) == [worker.id]
    assert await list_recipient_ids(staff, announcement, has_read=False) == [other_worker.id]


async def test_concurrent_reads_count_each_worker_once(factory, staff, worker):
    readers = [worker, worker, await factory.create_worker(staff)]
    path = f"/announcements/{(await create_announcement(staff))['id']}"

    await asyncio.gather(*(reader.post_json(f"{path}/read") for reader in readers))

    assert (await staff.get_json(path))["readCount"] == 2


async def test_reading_clears_the_workers_badges(staff, worker):
    announcement = await create_announcement(staff)

    response = await worker.post_json(f"/announcements/{announcement['id']}/read")

    assert response["readAt"] is not None
    assert (await worker.get_json("/threads/unread-counts"))["announcementCount"] == 0
    assert await worker.get_json("/notifications/unread-count") == {"unreadCount": 0}


async def test_assigned_audience_omits_a_colleagues_workers(factory, staff, worker):
    other_worker = await factory.create_worker(await factory.create_colleague(staff))

    await create_announcement(staff, audience="assigned")

    assert await other_worker.get_items("/announcements") == []


async def test_selected_audience_omits_another_organisations_worker(factory, staff, worker):
    outsider = await factory.create_worker(await factory.create_staff())

    announcement = await create_announcement(staff, audience="selected", workerIds=[worker.id, outsider.id])

    assert announcement["recipientCount"] == 1
    assert await outsider.get_items("/announcements") == []


async def test_replay_notifies_once(runtime, staff, worker):
    for _ in range(2):
        await staff.post("/announcements", TYPHOON_BODY, headers={"Idempotency-Key": "typhoon"})

    assert len(runtime.gateways.push.list_pushes(worker.id)) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"templateKey": None}, "body"),
        ({"templateKey": "unknown"}, "templateKey"),
        ({"audience": "selected"}, "audience"),
    ],
)
async def test_create_names_the_invalid_field(staff, worker, fields, expected_field):
    response = await staff.post("/announcements", TYPHOON_BODY | fields)

    assert get_invalid_fields(response) == [expected_field]
