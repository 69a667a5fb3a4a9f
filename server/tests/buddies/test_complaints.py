from tests.support.buddies import propose_pair
from tests.support.clients import get_rejection
from tests.support.consultations import create_consultation
from tests.support.notifications import list_notifications


async def send_complaint(admin, worker):
    """Return the path that the admin's notification opens."""
    await create_consultation(worker, topic="buddy", statementKeys=["money"], message="Twice this week.")
    [notification] = await list_notifications(admin, "buddy_complaint_opened")
    return f"/buddy-complaints/{notification['params']['complaintId']}"


async def test_complaint_reaches_the_admin(admin, worker, supporter, pair_path):
    complaint = await admin.get_json(await send_complaint(admin, worker))

    assert (complaint["supporterId"], complaint["message"]) == (supporter.id, "Twice this week.")


async def test_complaint_after_ending_the_pair_names_the_former_buddy(admin, worker, supporter, pair_path):
    await worker.patch_json(pair_path, {"status": "ended"})

    complaint = await admin.get_json(await send_complaint(admin, worker))

    assert complaint["supporterId"] == supporter.id


async def test_supporter_is_not_notified_of_a_complaint(admin, worker, supporter, pair_path):
    await send_complaint(admin, worker)

    assert await supporter.get_items("/notifications") == []


async def test_complaint_suspends_new_pairings(factory, admin, staff, worker, supporter, pair_path):
    proposal_path = await propose_pair(staff, await factory.create_worker(staff), supporter)
    await send_complaint(admin, worker)

    response = await supporter.patch(proposal_path, {"status": "active"})

    assert get_rejection(response) == (409, "supporter_suspended")


async def test_review_ends_the_suspension(factory, admin, staff, worker, supporter, pair_path):
    await admin.post_json(
        f"{await send_complaint(admin, worker)}/review", {"reviewNote": "A misunderstanding."}
    )

    proposal_path = await propose_pair(staff, await factory.create_worker(staff), supporter)

    assert (await supporter.patch_json(proposal_path, {"status": "active"}))["status"] == "active"
