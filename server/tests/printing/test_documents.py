import pytest
from markupsafe import escape

from otonari.core.i18n import translate
from otonari.interviews.items import ITEMS
from tests.support.accounts import reset_access
from tests.support.briefings import build_signature_body, create_briefing
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.consultations import create_consultation
from tests.support.interviews import build_interview_body
from tests.support.printing import WHOLE_PERIOD, fetch_document, fetch_ledger
from tests.support.records import create_meeting, create_report, create_task
from tests.support.residence import CARD_NUMBER, save_residence_record
from tests.support.self_checks import create_self_check

MARKUP = "<img src=x>{{ 1 + 1 }}"
PERIOD_PATHS = ["/consultation-log", "/workers/{}/ledger"]


async def fetch_meeting_document(staff, worker, **fields):
    meeting = await create_meeting(staff, worker.id, **fields)
    return await fetch_document(staff, f"/meetings/{meeting['id']}/document")


async def fetch_signed_briefing(staff, worker):
    briefing = await create_briefing(staff, worker.id)
    await worker.post_json(f"/briefings/{briefing['id']}/signature", build_signature_body())
    return await fetch_document(staff, f"/briefings/{briefing['id']}/document")


@pytest.mark.parametrize("kind", ["worker", "supervisor"])
async def test_interview_prints_its_items_in_form_order(staff, worker, kind):
    html = await fetch_meeting_document(staff, worker, **{f"{kind}Interview": build_interview_body()})

    offsets = [html.index(translate(f"{kind}Questions.{item}", "ja")) for item in ITEMS]

    assert offsets == sorted(offsets)


async def test_meeting_prints_the_unmasked_card_number(staff, worker):
    await save_residence_record(staff, worker.id)

    assert CARD_NUMBER in await fetch_meeting_document(staff, worker)


async def test_meeting_without_interviews_prints_no_item_result(staff, worker):
    assert "問題なし" not in await fetch_meeting_document(staff, worker)


async def test_breach_prints_its_actions(staff, worker):
    report = await create_report(
        staff,
        worker.id,
        isBreach=True,
        breachDate="2026-03-04",
        referralStatus="done",
        referralAgency="FRESC",
    )

    html = await fetch_document(staff, f"/meetings/{report['meetingId']}/document")

    assert [
        value for value in ("2026年3月4日", "Unpaid overtime", "案内先：FRESC") if value not in html
    ] == []


async def test_voided_meeting_is_marked(staff, worker):
    meeting = await create_meeting(staff, worker.id)
    await staff.patch_json(
        f"/meetings/{meeting['id']}", {"status": "voided", "correctionReason": "Duplicate"}
    )

    assert "取り消されています。理由：Duplicate" in await fetch_document(
        staff, f"/meetings/{meeting['id']}/document"
    )


async def test_meeting_escapes_user_text(staff, worker):
    html = await fetch_meeting_document(staff, worker, summary=MARKUP)

    assert escape(MARKUP) in html
    assert "<img" not in html


@pytest.mark.parametrize("language", ["ja", "vi"])
async def test_briefing_shows_japanese_and_the_worker_language(factory, staff, language):
    html = await fetch_signed_briefing(staff, await factory.create_worker(staff, language="vi"))

    assert escape(translate("briefingDeclarations.understood", language)) in html


async def test_briefing_draws_the_signature(staff, worker):
    assert build_signature_body()["signaturePath"] in await fetch_signed_briefing(staff, worker)


async def test_access_reset_is_printed_beside_a_later_signature(factory, staff, worker):
    assert "招待コードが再発行" in await fetch_signed_briefing(
        staff, await reset_access(factory, staff, worker)
    )


@pytest.mark.parametrize("path", PERIOD_PATHS)
async def test_reader_prints_the_escaped_consultation(staff, worker, path):
    await create_consultation(worker, message=MARKUP)

    assert escape(MARKUP) in await fetch_document(staff, path.format(worker.id), **WHOLE_PERIOD)


@pytest.mark.parametrize("path", PERIOD_PATHS)
async def test_other_staff_print_no_consultation(factory, staff, worker, path):
    await create_consultation(worker, message="Private matter")
    colleague = await factory.create_colleague(staff)

    assert "Private matter" not in await fetch_document(colleague, path.format(worker.id), **WHOLE_PERIOD)


@pytest.mark.parametrize("path", PERIOD_PATHS)
async def test_reversed_period_is_rejected(staff, worker, path):
    response = await staff.get(
        path.format(worker.id), params={"dateFrom": "2027-01-02", "dateTo": "2027-01-01"}
    )

    assert get_invalid_fields(response) == ["dateTo"]


async def test_consultation_log_rejects_too_many_rows(monkeypatch, staff, worker):
    monkeypatch.setattr("otonari.printing.service.MAX_CONSULTATION_LOG_ROWS", 0)
    await create_consultation(worker)

    response = await staff.get("/consultation-log", params=WHOLE_PERIOD)

    assert get_rejection(response) == (422, "period_has_too_many_rows")


async def test_ledger_omits_the_self_check(staff, worker):
    await create_self_check(staff, worker)

    assert "Paid late" not in await fetch_ledger(staff, worker.id)


@pytest.mark.parametrize(
    ("scheduled_at", "is_listed"), [("2030-03-31T14:59:00Z", True), ("2030-03-31T15:00:00Z", False)]
)
async def test_ledger_period_ends_at_midnight_in_japan(staff, worker, scheduled_at, is_listed):
    task = await create_task(staff, worker.id, scheduledAt=scheduled_at)

    assert (task["title"] in await fetch_ledger(staff, worker.id, dateTo="2030-03-31")) == is_listed


async def test_ledger_omits_the_scheduled_date_of_a_task_done_early(staff, worker):
    task = await create_task(staff, worker.id, scheduledAt="2030-03-15T01:00:00Z")
    await staff.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    ledger = await fetch_ledger(staff, worker.id, dateTo="2030-03-31")

    assert task["title"] in ledger
    assert "2030年3月15日" not in ledger


async def test_ledger_lists_an_interview_problem(staff, worker):
    await create_meeting(staff, worker.id, workerInterview=build_interview_body("working_hours"))

    assert "About working_hours" in await fetch_ledger(staff, worker.id)
