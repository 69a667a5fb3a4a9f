from unittest.mock import AsyncMock

import pytest

from otonari.core.errors import UnavailableError
from otonari.rosters import service
from tests.support.dates import format_relative_date
from tests.support.factory import generate_email
from tests.support.rosters import import_roster, preview_roster, send_roster

RESIDENCE_ROSTER = (
    "氏名,国籍,在留カードの氏名,生年月日,性別,在留カード番号,在留期限\n"
    f"Rina,インドネシア,RINA WATI,H10.7.20,女,ab12345678cd,{format_relative_date(60)}\n"
)


async def import_one_worker(staff, content, **options):
    await import_roster(staff, content, **options)
    [worker] = await staff.get_items("/workers")
    return worker


async def test_preview_stores_nothing(staff):
    await preview_roster(staff, RESIDENCE_ROSTER)

    assert await staff.get_items("/workers") == []


async def test_import_stores_the_worker_fields(staff):
    email = generate_email()
    header = "氏名,国籍,言語,メール,電話番号,入国日,受入れ企業,監督者,最終面談日\n"

    worker = await import_one_worker(
        staff, f"{header}Rina,インドネシア,英語,{email},090-1234-5678,R6.3.15,丸山農園,山本,R7.12.5\n"
    )

    expected = {
        "caseNumber": "W-0001",
        "displayName": "Rina",
        "nationality": "ID",
        "language": "en",
        "email": email,
        "phone": "090-1234-5678",
        "arrivalDate": "2024-03-15",
        "employerName": "丸山農園",
        "supervisorName": "山本",
        "meetingDueDate": "2026-03-05",
        "employmentStatus": "employed",
        "assignedStaffId": staff.id,
    }
    assert {name: worker[name] for name in expected} == expected


async def test_worker_with_a_recent_imported_meeting_is_not_overdue(staff):
    worker = await import_one_worker(
        staff, f"name,nationality,arrival,last meeting\nRina,ID,2021-01-10,{format_relative_date(-20)}\n"
    )

    assert worker["isOverdue"] is False


async def test_import_stores_the_residence_record(staff):
    worker = await import_one_worker(staff, RESIDENCE_ROSTER)

    record = await staff.get_json(f"/workers/{worker['id']}/residence")

    expected = {
        "cardName": "RINA WATI",
        "birthDate": "1998-07-20",
        "sex": "female",
        "maskedCardNumber": "••••••••78CD",
    }
    assert {name: record[name] for name in expected} == expected


async def test_import_audits_the_worker_and_the_residence_record(staff):
    worker = await import_one_worker(staff, RESIDENCE_ROSTER)

    events = await staff.get_items("/audit-events", workerId=worker["id"])

    assert {event["action"] for event in events} == {"worker_imported", "residence_updated"}


async def test_card_expiry_opens_a_renewal_deadline(staff):
    worker = await import_one_worker(staff, RESIDENCE_ROSTER)

    [deadline] = await staff.get_items("/deadlines", workerId=worker["id"])

    assert (deadline["kind"], deadline["dueOn"]) == ("residence_renewal", format_relative_date(60))


async def test_row_with_an_error_is_skipped_even_if_confirmed(staff):
    result = await import_roster(staff, "name,nationality\nRina,ID\nBudi,Atlantis\n", confirmedRowNumbers=[3])

    assert result == {"createdCount": 1, "skippedCount": 1}


async def test_failure_in_a_later_batch_stores_no_row(staff, monkeypatch):
    insert_records = AsyncMock(side_effect=[None, UnavailableError("internal_error")])
    monkeypatch.setattr(service, "INSERT_BATCH_SIZE", 1)
    monkeypatch.setattr(service, "insert_residence_records", insert_records)

    response = await send_roster(staff, "/roster-imports", "name,nationality,sex\nBudi,ID,\nRina,ID,F\n")

    assert (response.status_code, await staff.get_items("/workers")) == (503, [])


async def test_import_stores_every_batch(staff):
    row_count = service.INSERT_BATCH_SIZE + 1

    await import_roster(
        staff, "name,nationality\n" + "".join(f"Worker {index},ID\n" for index in range(row_count))
    )

    assert (await staff.get_json("/workers/counts"))["all"] == row_count


async def test_arrival_duties_are_completed_on_the_arrival_date(staff):
    worker = await import_one_worker(
        staff, "name,nationality,arrival\nRina,ID,2024-03-15\n", completeArrivalDuties=True
    )

    overrides = await staff.get_items("/duty-overrides", workerId=worker["id"])

    assert {
        override["category"]: (override["kind"], override["completedOn"]) for override in overrides
    } == dict.fromkeys(
        ["guidance", "transport", "housing", "orientation", "procedures"], ("completed_earlier", "2024-03-15")
    )


@pytest.mark.parametrize(("arrival_offset", "is_requested"), [(30, True), (-30, False)])
async def test_arrival_duties_stay_open_before_arrival_or_without_the_option(
    staff, arrival_offset, is_requested
):
    content = f"name,nationality,arrival\nRina,ID,{format_relative_date(arrival_offset)}\n"

    worker = await import_one_worker(staff, content, completeArrivalDuties=is_requested)

    assert await staff.get_items("/duty-overrides", workerId=worker["id"]) == []


async def test_import_reaches_the_socket_of_a_colleague(factory, staff, connect_socket):
    colleague_socket = await connect_socket(await factory.create_colleague(staff))

    await import_roster(staff, RESIDENCE_ROSTER)

    assert "workers" in (await colleague_socket.wait_for_event("resource:changed"))["resources"]


async def test_second_import_does_not_restore_a_deleted_account(factory, staff):
    worker = await factory.sign_in((await import_one_worker(staff, RESIDENCE_ROSTER))["id"])
    await worker.delete("/me")

    assert (await import_one_worker(staff, RESIDENCE_ROSTER))["displayName"] == "Deleted user"
