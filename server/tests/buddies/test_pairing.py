import asyncio
from uuid import uuid4

import pytest

from tests.support.buddies import pair_users, propose_pair
from tests.support.clients import get_rejection
from tests.support.notifications import list_notifications
from tests.support.records import end_support

ACTIVE = {"status": "active"}
ENDED = {"status": "ended"}


def send_proposal(staff, worker, supporter):
    return staff.post("/buddy-pairs", {"workerId": worker.id, "supporterId": supporter.id})


async def test_proposal_notifies_the_supporter(staff, worker, supporter):
    await propose_pair(staff, worker, supporter)

    [notification] = await list_notifications(supporter, "pair_requested_supporter")
    assert worker.user["displayName"] in notification["body"]


async def test_acceptance_notifies_the_worker_and_the_assigned_staff_member(staff, worker, supporter):
    await supporter.patch_json(await propose_pair(staff, worker, supporter), ACTIVE)

    assert len(await list_notifications(worker, "pair_started_worker")) == 1
    assert len(await list_notifications(staff, "pair_started_staff")) == 1


async def test_declining_notifies_the_assigned_staff_member(staff, worker, supporter):
    await supporter.patch_json(await propose_pair(staff, worker, supporter), ENDED)

    assert len(await list_notifications(staff, "pair_declined_staff")) == 1


async def test_staff_cannot_accept_for_the_supporter(staff, worker, supporter):
    response = await staff.patch(await propose_pair(staff, worker, supporter), ACTIVE)

    assert get_rejection(response) == (403, "forbidden")


async def test_second_buddy_is_rejected(staff, worker, pair_path, other_supporter):
    assert get_rejection(await send_proposal(staff, worker, other_supporter)) == (409, "worker_has_buddy")


async def test_repeated_proposal_is_rejected(staff, worker, supporter):
    await propose_pair(staff, worker, supporter)

    assert get_rejection(await send_proposal(staff, worker, supporter)) == (409, "pair_already_requested")


async def test_unapproved_supporter_cannot_be_paired(factory, staff, worker):
    supporter = await factory.create_user("supporter", approved=False)

    assert get_rejection(await send_proposal(staff, worker, supporter)) == (422, "supporter_not_pairable")


async def test_departed_worker_cannot_be_paired(staff, worker, supporter):
    await end_support(staff, worker.id)

    assert get_rejection(await send_proposal(staff, worker, supporter)) == (409, "worker_not_pairable")


async def test_concurrent_acceptances_leave_one_active_pair(staff, worker, supporter, other_supporter):
    first_path = await propose_pair(staff, worker, supporter)
    second_path = await propose_pair(staff, worker, other_supporter)

    responses = await asyncio.gather(
        supporter.patch(first_path, ACTIVE), other_supporter.patch(second_path, ACTIVE)
    )

    assert sorted(map(get_rejection, responses)) == [(200, None), (409, "worker_has_buddy")]
    assert sorted(pair["status"] for pair in await worker.get_items("/buddy-pairs")) == ["active", "ended"]


async def test_withdrawn_proposal_cannot_be_accepted(staff, worker, supporter):
    path = await propose_pair(staff, worker, supporter)
    await staff.patch_json(path, ENDED)

    assert get_rejection(await supporter.patch(path, ACTIVE)) == (409, "pair_withdrawn")


@pytest.mark.parametrize("role", ["staff", "worker", "supporter"])
async def test_each_party_can_end_the_pair(staff, worker, supporter, pair_path, role):
    client = {"staff": staff, "worker": worker, "supporter": supporter}[role]

    assert (await client.patch_json(pair_path, ENDED))["status"] == "ended"


async def test_ending_reaches_the_supporter_socket(worker, supporter, pair_path, connect_socket):
    supporter_socket = await connect_socket(supporter)

    await worker.patch_json(pair_path, ENDED)

    assert "buddy-pairs" in (await supporter_socket.wait_for_event("resource:changed"))["resources"]


async def test_ended_pair_hides_the_worker_profile(supporter, pair_path):
    active_pair = await supporter.get_json(pair_path)

    ended_pair = await supporter.patch_json(pair_path, ENDED)

    assert (active_pair["workerNationality"], ended_pair["workerNationality"]) == ("VN", None)


async def test_supporter_phone_is_visible_to_staff_once_paired(factory, staff, worker):
    supporter = await factory.create_user("supporter", phone="090-1111-2222")
    path = await propose_pair(staff, worker, supporter)
    assert (await staff.get_json(path))["supporterPhone"] is None

    await supporter.patch_json(path, ACTIVE)

    assert (await staff.get_json(path))["supporterPhone"] == "090-1111-2222"
    assert (await worker.get_json(path))["supporterPhone"] is None


async def test_revoked_approval_ends_the_pair(admin, worker, supporter, pair_path):
    await admin.post_json(f"/supporters/{supporter.id}/revoke", {"note": "Moved away"})

    assert (await worker.get_json(pair_path))["status"] == "ended"


async def test_end_of_support_ends_the_pair(staff, worker, pair_path):
    await end_support(staff, worker.id)

    assert (await staff.get_json(pair_path))["status"] == "ended"


async def test_account_deletion_ends_the_pair_and_removes_the_name(worker, supporter, pair_path):
    await supporter.delete("/me")

    pair = await worker.get_json(pair_path)
    assert (pair["status"], pair["supporterName"]) == ("ended", "Deleted user")


async def test_data_export_includes_own_requests(supporter, request_path):
    assert len((await supporter.get_json("/me/export"))["records"]["accompanyRequests"]) == 1


@pytest.fixture
async def area(factory, worker, supporter, other_supporter):
    """An area with `supporter`, who speaks Vietnamese and has a buddy, and `other_supporter`."""
    area = uuid4().hex
    await supporter.patch_json(f"/supporters/{supporter.id}", {"area": area, "languages": ["ja", "vi"]})
    await other_supporter.patch_json(f"/supporters/{other_supporter.id}", {"area": area, "languages": ["ja"]})
    await pair_users(factory, worker, supporter)
    return area


async def test_candidates_in_an_area_show_their_load(staff, supporter, other_supporter, area):
    candidates = await staff.get_items("/buddy-candidates", search=area)

    assert {item["id"]: item["buddyCount"] for item in candidates} == {supporter.id: 1, other_supporter.id: 0}


async def test_candidates_filter_by_language(staff, supporter, area):
    [candidate] = await staff.get_items("/buddy-candidates", search=area, language="vi")

    assert candidate["id"] == supporter.id


async def test_candidates_filter_by_load(staff, other_supporter, area):
    [candidate] = await staff.get_items("/buddy-candidates", search=area, isUnpaired=True)

    assert candidate["id"] == other_supporter.id
