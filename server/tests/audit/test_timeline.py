from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from otonari.audit.service import record_audit_event
from otonari.core.runtime import open_transaction
from tests.support.attachments import upload_file
from tests.support.consultations import create_consultation
from tests.support.printing import WHOLE_PERIOD, fetch_document, fetch_ledger
from tests.support.records import create_task
from tests.support.self_checks import build_self_check_body, make_meeting_due


async def list_actions(staff, worker_id):
    return [event["action"] for event in await staff.get_items("/audit-events", workerId=worker_id)]


async def test_latest_event_has_its_label_and_actor_name(staff, worker):
    await create_task(staff, worker.id)

    event, *_ = await staff.get_items("/audit-events", workerId=worker.id)

    assert (event["label"], event["actorName"]) == ("Task scheduled", staff.user["displayName"])


async def test_printing_is_audited_with_its_period(staff, worker):
    await fetch_ledger(staff, worker.id, dateFrom="2026-04-01", dateTo="2027-03-31")

    event, *_ = await staff.get_items("/audit-events", workerId=worker.id)

    assert event["action"] == "ledger_printed"
    assert event["details"] == {"date_from": "2026-04-01", "date_to": "2027-03-31"}


async def test_organisation_timeline_has_only_its_own_events(factory, staff, worker):
    await fetch_document(staff, "/consultation-log", **WHOLE_PERIOD)
    await fetch_document(await factory.create_staff(), "/consultation-log", **WHOLE_PERIOD)

    assert [event["action"] for event in await staff.get_items("/audit-events")] == [
        "consultation_log_printed"
    ]


async def test_reader_sees_the_consultation(staff, worker):
    await create_consultation(worker)

    assert "consultation_created" in await list_actions(staff, worker.id)


async def test_consultation_with_a_file_adds_no_event_for_other_staff(factory, staff, worker):
    colleague = await factory.create_colleague(staff)
    expected = await list_actions(colleague, worker.id)

    await upload_file(worker, "consultation", (await create_consultation(worker))["id"])

    assert await list_actions(colleague, worker.id) == expected


async def test_consultation_with_a_sole_reader_is_hidden_from_the_lead(factory, staff):
    assigned_staff = await factory.create_colleague(staff)
    worker = await factory.create_worker(assigned_staff)

    await create_consultation(worker, soleReaderId=assigned_staff.id)

    assert "consultation_created" not in await list_actions(staff, worker.id)


async def test_self_check_adds_no_timeline_event(staff, worker):
    await make_meeting_due(staff, worker)
    expected = await list_actions(staff, worker.id)

    await worker.post_json("/self-checks", build_self_check_body())

    assert await list_actions(staff, worker.id) == expected


async def test_action_without_a_label_is_rejected(runtime):
    async with open_transaction(runtime) as transaction:
        with pytest.raises(LookupError, match="unlabelled_action"):
            record_audit_event(transaction, None, "unlabelled_action", uuid4(), uuid4())


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"]
)
async def test_database_rejects_changes_to_the_log(runtime, statement):
    async with runtime.engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))
