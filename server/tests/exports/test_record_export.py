import io
from datetime import datetime
from uuid import UUID

import pytest
from openpyxl import load_workbook
from sqlalchemy import select

from otonari.audit.models import AuditEvent
from otonari.core.runtime import open_transaction
from otonari.rosters.headers import RosterField
from tests.support.clients import get_invalid_fields
from tests.support.consultations import create_consultation
from tests.support.factory import generate_email
from tests.support.interviews import build_interview_body
from tests.support.records import create_meeting, create_report, create_task, create_worker_record
from tests.support.rosters import (
    download_export,
    import_roster,
    preview_roster,
    read_sheet,
    serialize_workbook,
)

FULL_ROSTER = (
    "name,nationality,language,phone,arrival,employer,supervisor,last meeting,"
    "residence application date,name on card,birth date,sex,card number,card expiry\n"
    "=1+1,MM,ja-x-easy,+81 90 1234 5678,2024-03-05,㈱丸山,山本　一郎,2025-12-05,"
    "2023-12-01,HLA WIN,1998-07-02,F,AB12345678CD,2028-03-04\n"
    "Rina,ID,,09012345678\n"
)


async def export_records(staff, language="en", date_from="2000-01-01", date_to="2100-01-01"):
    return await download_export(staff, "records", language, dateFrom=date_from, dateTo=date_to)


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "#N/A"])
async def test_formula_like_name_is_a_text_cell(staff, name):
    await create_worker_record(staff, displayName=name)

    cell = load_workbook(io.BytesIO(await export_records(staff)))["Workers"]["B2"]

    assert (cell.value, cell.data_type) == (name, "s")


async def test_control_character_does_not_break_the_workbook(staff):
    await create_worker_record(staff, displayName="Rina\x0bWati")

    [row] = read_sheet(await export_records(staff), "Workers")

    assert row["Name"] == "Rina Wati"


@pytest.mark.parametrize("language", ["en", "ja", "vi"])
async def test_worker_sheet_imports_into_another_organisation_unchanged(factory, staff, language):
    await import_roster(staff, FULL_ROSTER)
    other_staff = await factory.create_staff()

    result = await import_roster(other_staff, await export_records(staff, language))

    assert result["createdCount"] == 2
    assert read_sheet(await export_records(other_staff), "Workers") == read_sheet(
        await export_records(staff), "Workers"
    )


async def test_worker_sheet_creates_no_worker_in_its_own_organisation(staff):
    await create_worker_record(staff, email=generate_email())

    preview = await preview_roster(staff, await export_records(staff))

    assert [row["status"] for row in preview["rows"]] == ["existing"]


async def test_period_follows_japan_dates(staff, worker):
    await create_task(staff, worker.id, scheduledAt="2026-03-31T14:59:00Z")
    await create_task(staff, worker.id, scheduledAt="2026-03-31T15:00:00Z")
    await create_task(staff, worker.id, scheduledAt="2026-04-01T15:00:00Z")

    rows = read_sheet(await export_records(staff, date_from="2026-04-01", date_to="2026-04-01"), "Tasks")

    assert [row["Date and time (Japan)"] for row in rows] == [datetime.fromisoformat("2026-04-01")]


async def test_reversed_period_is_rejected(staff):
    response = await staff.get("/exports/records", params={"dateFrom": "2026-04-02", "dateTo": "2026-04-01"})

    assert get_invalid_fields(response) == ["dateTo"]


async def test_meeting_row_includes_its_report(staff, worker):
    await create_report(staff, worker.id)

    [row] = read_sheet(await export_records(staff), "Meetings")

    assert (row["Case number"], row["Issues found"], row["Reported to"]) == ("W-0001", "Yes", "Labour office")


@pytest.mark.parametrize(
    ("problem_items", "expected_text"),
    [((), "No problems"), (("leave", "pay"), "Monthly pay: About pay\nHolidays and leave: About leave")],
)
async def test_meeting_row_lists_the_interview_problems_in_form_order(
    staff, worker, problem_items, expected_text
):
    await create_meeting(staff, worker.id, workerInterview=build_interview_body(*problem_items))

    [row] = read_sheet(await export_records(staff), "Meetings")

    assert (row["Worker\u2019s interview"], row["Supervisor\u2019s interview"]) == (expected_text, None)


async def test_deadline_row_names_its_worker(staff):
    await import_roster(staff, FULL_ROSTER)

    [row] = read_sheet(await export_records(staff, date_from="2028-03-04", date_to="2028-03-04"), "Deadlines")

    assert (row["Name"], row["Title"]) == ("=1+1", "Apply to renew the residence card")


async def test_consultation_is_exported_for_its_reader(staff, worker):
    await create_consultation(worker, message="Late pay")

    [row] = read_sheet(await export_records(staff), "Consultations")

    assert row["Matter"] == "Late pay"


async def test_consultation_is_not_exported_for_another_staff_member(factory, staff, worker):
    await create_consultation(worker)

    assert read_sheet(await export_records(await factory.create_colleague(staff)), "Consultations") == []


async def test_consultation_with_a_sole_reader_is_not_exported_for_the_lead(factory, staff):
    assigned_staff = await factory.create_colleague(staff)
    await create_consultation(await factory.create_worker(assigned_staff), soleReaderId=assigned_staff.id)

    assert read_sheet(await export_records(staff), "Consultations") == []


async def test_export_contains_no_row_of_another_organisation(factory, staff, worker):
    await import_roster(staff, FULL_ROSTER)
    await create_task(staff, worker.id)
    await create_report(staff, worker.id)
    await create_consultation(worker)

    workbook = load_workbook(io.BytesIO(await export_records(await factory.create_staff())))

    assert [sheet.max_row for sheet in workbook] == [1] * 6


async def test_deleted_account_is_exported_without_name_or_residence_record(factory, staff):
    await import_roster(staff, FULL_ROSTER)
    [worker] = await staff.get_items("/workers", search="W-0001")
    await (await factory.sign_in(worker["id"])).delete("/me")

    [row] = read_sheet(await export_records(staff), "Ended or deleted")

    headings = ["Name", "Phone number", "Name on residence card", "Residence card number"]
    assert [row[heading] for heading in headings] == ["Deleted user", None, None, None]


async def test_export_is_audited(runtime, staff):
    await export_records(staff, date_from="2026-04-01", date_to="2026-06-30")

    async with open_transaction(runtime) as transaction:
        event = await transaction.scalar(
            select(AuditEvent).where(
                AuditEvent.actor_id == UUID(staff.id), AuditEvent.action == "workbook_exported"
            )
        )

    assert event.details == {"export_name": "records", "date_from": "2026-04-01", "date_to": "2026-06-30"}


@pytest.mark.parametrize("language", ["en", "ja"])
async def test_import_matches_every_column_of_the_template(staff, language):
    template = load_workbook(io.BytesIO(await download_export(staff, "roster-template", language)))
    template.active.append(["Rina", "ID"])

    preview = await preview_roster(staff, serialize_workbook(template))

    assert {column["field"] for column in preview["columns"]} == set(RosterField) - {RosterField.CASE_NUMBER}
