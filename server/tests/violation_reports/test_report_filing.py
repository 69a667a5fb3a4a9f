import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.records import build_report_body, create_report


@pytest.fixture
async def draft(staff, worker):
    return await create_report(staff, worker.id)


async def file_report(staff, report):
    await staff.patch_json(
        f"/violation-reports/{report['id']}", {"status": "filed", "filedAt": format_relative_date(0)}
    )


async def count_pending_reports(staff, worker):
    return (await staff.get_json(f"/workers/{worker.id}"))["pendingReportCount"]


async def test_draft_closes_the_meeting(staff, draft):
    meeting = await staff.get_json(f"/meetings/{draft['meetingId']}")

    assert (meeting["status"], meeting["reportId"]) == ("closed", draft["id"])


@pytest.mark.usefixtures("draft")
async def test_draft_stays_pending(staff, worker):
    assert await count_pending_reports(staff, worker) == 1


async def test_filed_report_is_not_pending(staff, worker, draft):
    await file_report(staff, draft)

    assert await count_pending_reports(staff, worker) == 0


async def test_report_declared_unnecessary_is_not_pending(staff, worker, draft):
    await staff.patch_json(f"/violation-reports/{draft['id']}", {"noReportReason": "Paid the next day"})

    assert await count_pending_reports(staff, worker) == 0


async def test_filing_requires_a_date(staff, draft):
    response = await staff.patch(f"/violation-reports/{draft['id']}", {"status": "filed"})

    assert get_invalid_fields(response) == ["filedAt"]


async def test_second_report_of_a_meeting_is_rejected(staff, draft):
    response = await staff.post("/violation-reports", build_report_body(draft["meetingId"]))

    assert get_rejection(response) == (409, "meeting_has_report")


@pytest.mark.usefixtures("draft")
async def test_worker_does_not_see_a_draft(worker):
    assert await worker.get_items("/violation-reports") == []


async def test_worker_sees_only_the_authority_and_date_of_a_filed_report(staff, worker, draft):
    await file_report(staff, draft)

    report = await worker.get_json(f"/violation-reports/{draft['id']}")

    assert set(report) == {"id", "workerId", "meetingId", "authority", "filedAt", "status"}
