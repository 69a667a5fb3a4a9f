from uuid import UUID

import pytest
from sqlalchemy import select

from otonari.core.runtime import open_transaction
from otonari.deadlines.models import Deadline
from tests.support.clients import get_invalid_fields
from tests.support.dates import format_relative_date, format_relative_time
from tests.support.records import build_report_body, create_meeting, create_report

BREACH = {"isBreach": True, "breachDate": format_relative_date(-10)}


async def test_report_is_not_a_breach_by_default(staff, worker):
    assert (await create_report(staff, worker.id))["isBreach"] is False


async def test_report_stores_the_breach_fields(staff, worker):
    fields = BREACH | {
        "referralStatus": "done",
        "referralAgency": "FRESC",
        "employerNoticeStatus": "done",
        "employerNoticeRecipient": "Plant manager",
        "employerNoticeDate": format_relative_date(0),
        "isaDirectionStatus": "unnecessary",
        "isaDirectionReason": "Already notified",
    }

    report = await create_report(staff, worker.id, **fields)

    assert {name: report[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"breachDate": None}, "breachDate"),
        ({"breachDate": format_relative_date(2)}, "breachDate"),
        ({"summary": ""}, "summary"),
        ({"referralStatus": "done"}, "referralAgency"),
        ({"referralStatus": "not_done"}, "referralReason"),
        ({"employerNoticeStatus": "done", "employerNoticeRecipient": "Manager"}, "employerNoticeDate"),
        ({"isaDirectionStatus": "unnecessary"}, "isaDirectionReason"),
    ],
)
async def test_incomplete_breach_is_rejected(staff, worker, fields, expected_field):
    report = await create_report(staff, worker.id, **BREACH)

    response = await staff.patch(f"/violation-reports/{report['id']}", fields)

    assert get_invalid_fields(response) == [expected_field]


async def test_worker_cannot_read_the_breach_fields(staff, worker):
    await create_report(staff, worker.id, status="filed", filedAt=format_relative_date(0), **BREACH)

    [report] = await worker.get_items("/violation-reports")

    assert report.keys().isdisjoint(BREACH)


@pytest.fixture
async def breach_report(staff, worker):
    meeting = await create_meeting(staff, worker.id, issuesFound=True, heldAt=format_relative_time(days=-2))
    return await staff.post_json("/violation-reports", build_report_body(meeting["id"], **BREACH))


async def list_due_dates(runtime, report):
    async with open_transaction(runtime) as transaction:
        statement = select(Deadline.due_on).where(Deadline.source_id == UUID(report["meetingId"]))
        return [due_on.isoformat() for due_on in await transaction.scalars(statement)]


async def test_breach_is_due_14_days_after_the_meeting(runtime, breach_report):
    assert await list_due_dates(runtime, breach_report) == [format_relative_date(12)]


async def test_corrected_meeting_date_moves_the_deadline(runtime, staff, breach_report):
    body = {"heldAt": format_relative_time(days=-5), "correctionReason": "Typo"}

    await staff.patch_json(f"/meetings/{breach_report['meetingId']}", body)

    assert await list_due_dates(runtime, breach_report) == [format_relative_date(9)]


async def test_clearing_is_breach_withdraws_the_deadline(runtime, staff, breach_report):
    await staff.patch_json(f"/violation-reports/{breach_report['id']}", {"isBreach": False})

    assert await list_due_dates(runtime, breach_report) == []


async def test_voiding_the_meeting_withdraws_the_deadline(runtime, staff, breach_report):
    await staff.patch_json(
        f"/meetings/{breach_report['meetingId']}", {"status": "voided", "correctionReason": "Typo"}
    )

    assert await list_due_dates(runtime, breach_report) == []
