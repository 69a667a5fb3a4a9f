from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.deadlines import create_deadline, list_open_deadlines
from tests.support.records import end_support
from tests.support.residence import save_residence_record


async def close_first_deadline(staff):
    deadline, *_ = await staff.get_items("/deadlines", isClosed=False)
    return await staff.patch_json(f"/deadlines/{deadline['id']}", {"closedOn": format_relative_date(0)})


async def test_renewal_opens_three_months_before_the_card_expires(staff, worker):
    await save_residence_record(staff, worker.id, cardExpiryDate="2090-05-31")

    [deadline] = await staff.get_items("/deadlines")

    assert (deadline["opensOn"], deadline["dueOn"]) == ("2090-02-28", "2090-05-31")


async def test_corrected_expiry_moves_the_open_deadline(staff, worker):
    await save_residence_record(staff, worker.id)

    await save_residence_record(staff, worker.id, cardExpiryDate="2091-01-15")

    assert await list_open_deadlines(staff) == [("residence_renewal", "2091-01-15")]


async def test_unrelated_edit_does_not_recreate_a_closed_deadline(staff, worker):
    await save_residence_record(staff, worker.id)
    await close_first_deadline(staff)

    await save_residence_record(staff, worker.id, cardName="NEW NAME")

    assert await list_open_deadlines(staff) == []


async def test_deadline_of_a_replaced_card_cannot_be_reopened(staff, worker):
    await save_residence_record(staff, worker.id)
    deadline = await close_first_deadline(staff)
    await save_residence_record(staff, worker.id, cardExpiryDate="2091-05-31")

    response = await staff.patch(f"/deadlines/{deadline['id']}", {"closedOn": None})

    assert get_rejection(response) == (409, "deadline_superseded")


async def test_end_of_support_replaces_the_renewal_with_a_notification(staff, worker):
    await save_residence_record(staff, worker.id)

    await end_support(staff, worker.id)

    assert await list_open_deadlines(staff) == [("contract_end", format_relative_date(14))]


async def test_missing_worker_also_needs_a_difficulty_notification(staff, worker):
    await end_support(staff, worker.id, supportEndReason="missing")

    assert ("employment_difficulty", format_relative_date(14)) in await list_open_deadlines(staff)


async def test_worker_who_is_missing_a_second_time_needs_a_new_difficulty_notification(staff, worker):
    await end_support(staff, worker.id, supportEndedOn=format_relative_date(-20), supportEndReason="missing")
    await close_first_deadline(staff)
    await close_first_deadline(staff)
    await staff.post_json(f"/workers/{worker.id}/resume-support")

    await end_support(staff, worker.id, supportEndReason="missing")

    assert ("employment_difficulty", format_relative_date(14)) in await list_open_deadlines(staff)


async def test_resumed_support_restores_the_renewal(staff, worker):
    await save_residence_record(staff, worker.id)
    await end_support(staff, worker.id, supportEndReason="missing")

    await staff.post_json(f"/workers/{worker.id}/resume-support")

    assert await list_open_deadlines(staff) == [("residence_renewal", "2090-05-31")]


async def test_two_reassignments_share_one_deadline(factory, staff, worker):
    colleague = await factory.create_colleague(staff)

    await staff.patch_json(f"/workers/{worker.id}", {"assignedStaffId": colleague.id})
    await staff.patch_json(f"/workers/{worker.id}", {"assignedStaffId": staff.id})

    assert await list_open_deadlines(staff) == [("support_plan_change", format_relative_date(14))]


async def test_fourteen_days_exclude_the_trigger_day(staff):
    deadline = await create_deadline(staff, None, triggerDate="2026-12-25")

    assert deadline["dueOn"] == "2027-01-08"


async def test_closed_deadline_names_who_closed_it(staff, worker):
    await create_deadline(staff, worker.id)

    assert (await close_first_deadline(staff))["closedByName"] == staff.user["displayName"]


async def test_closed_deadline_can_be_reopened(staff, worker):
    deadline = await create_deadline(staff, worker.id)
    await close_first_deadline(staff)

    assert await staff.patch_json(f"/deadlines/{deadline['id']}", {"closedOn": None}) == deadline


async def test_closing_date_cannot_be_in_the_future(staff, worker):
    deadline = await create_deadline(staff, worker.id)

    response = await staff.patch(f"/deadlines/{deadline['id']}", {"closedOn": format_relative_date(1)})

    assert get_invalid_fields(response) == ["closedOn"]


async def test_summary_omits_a_renewal_that_has_not_opened(staff, worker):
    await save_residence_record(staff, worker.id)
    deadline = await create_deadline(staff, worker.id)

    assert await staff.get_json("/deadlines/summary") == {"openCount": 1, "nextDeadline": deadline}


async def test_schedule_marks_the_due_date(staff, worker):
    await create_deadline(staff, worker.id, triggerDate="2026-03-01")

    schedule = await staff.get_json("/schedule", month="2026-03-01")

    assert [day["date"] for day in schedule["days"] if day["hasDeadline"]] == ["2026-03-15"]
