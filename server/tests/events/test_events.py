import pytest

from tests.support.buddies import pair_users
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date, format_relative_time
from tests.support.events import build_event_body, create_event
from tests.support.notifications import list_notifications


@pytest.fixture
async def event(staff):
    return await create_event(staff)


@pytest.fixture
async def event_request(worker, pair_id, event):
    return await worker.post_json("/accompany-requests", {"eventId": event["id"]})


async def test_supporter_event_is_visible_to_the_buddy_organisation(factory, staff, supporter, pair_id):
    event = await create_event(supporter)

    assert await (await factory.create_worker(staff)).get_items("/events") == [event]


async def test_supporter_event_is_hidden_from_other_organisations(factory, supporter, pair_id):
    other_worker = await factory.create_worker(await factory.create_staff())
    await pair_users(factory, other_worker, await factory.create_user("supporter"))

    await create_event(supporter)

    assert await other_worker.get_items("/events") == []


async def test_supporter_event_disappears_when_the_pair_ends(worker, supporter, pair_id):
    await create_event(supporter)

    await worker.patch_json(f"/buddy-pairs/{pair_id}", {"status": "ended"})

    assert await worker.get_items("/events") == []


async def test_unapproved_supporter_cannot_propose_an_event(factory):
    supporter = await factory.create_user("supporter", approved=False)

    assert (await supporter.post("/events", build_event_body())).status_code == 403


async def test_staff_cannot_edit_a_supporter_event(staff, supporter, pair_id):
    event = await create_event(supporter)

    assert get_rejection(await staff.patch(f"/events/{event['id']}", {"title": "Changed"})) == (
        403,
        "forbidden",
    )


async def test_event_cannot_be_in_the_past(staff):
    response = await staff.post("/events", build_event_body(date=format_relative_time(days=-2)))

    assert get_invalid_fields(response) == ["date"]


async def test_date_filter_uses_japan_dates(staff, worker):
    day = format_relative_date(5)
    event = await create_event(staff, date=f"{day}T00:30:00+09:00")
    await create_event(staff, date=f"{day}T15:30:00Z")

    assert await worker.get_items("/events", dateFrom=day, dateTo=day) == [event]


async def test_kind_filter_omits_other_kinds(staff, worker, event):
    await create_event(staff, kind="association")

    assert await worker.get_items("/events", kind="festival") == [event]


async def test_request_copies_the_date_and_place_of_the_event(event, event_request):
    assert (event_request["date"], event_request["meetingPoint"]) == (event["date"], event["place"])


async def test_request_shows_the_event_to_the_buddy(supporter, event, event_request):
    assert await supporter.get_items("/events") == [event]


async def test_second_request_for_an_event_is_rejected(worker, event, event_request):
    response = await worker.post("/accompany-requests", {"eventId": event["id"]})

    assert get_rejection(response) == (409, "event_already_requested")


async def test_request_follows_a_moved_event(staff, worker, event, event_request):
    moved_event = await staff.patch_json(
        f"/events/{event['id']}", {"date": format_relative_time(days=9), "place": "Park"}
    )

    [request] = await worker.get_items("/accompany-requests")
    assert (request["date"], request["meetingPoint"]) == (moved_event["date"], "Park")


async def test_cancelling_an_event_cancels_its_requests(staff, worker, supporter, event, event_request):
    await staff.patch_json(f"/events/{event['id']}", {"isCancelled": True})

    [request] = await worker.get_items("/accompany-requests")
    assert request["status"] == "cancelled"
    assert len(await list_notifications(supporter, "event_cancelled")) == 1


async def test_request_for_a_cancelled_event_is_rejected(staff, worker, pair_id, event):
    await staff.patch_json(f"/events/{event['id']}", {"isCancelled": True})

    response = await worker.post("/accompany-requests", {"eventId": event["id"]})

    assert get_rejection(response) == (409, "event_closed")
