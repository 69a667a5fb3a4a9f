import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.rosters import preview_roster, preview_rows, send_roster


@pytest.mark.parametrize(
    ("header", "expected_fields"),
    [
        ("ARRIVAL_DATE, Full Name ,ＮＡＴＩＯＮＡＬＩＴＹ", ["arrival_date", "display_name", "nationality"]),
        ("氏名 Name,国籍/Nationality,入国日（西暦）", ["display_name", "nationality", "arrival_date"]),
        ("氏名（カナ）,氏名（ローマ字）,国籍・地域", [None, "display_name", "nationality"]),
        ("入社日,入国日,氏名", [None, "arrival_date", "display_name"]),
        ("Name (supervisor),社員番号,国籍", [None, None, "nationality"]),
    ],
)
async def test_headings_are_matched_to_fields(staff, header, expected_fields):
    preview = await preview_roster(staff, f"{header}\na,b,c\n")

    assert [column["field"] for column in preview["columns"]] == expected_fields


async def test_name_columns_are_joined_in_file_order(staff):
    [row] = await preview_rows(staff, "Family name,Given name,Country\nTran,Van Nam,VN\n")

    assert row["worker"]["displayName"] == "Tran Van Nam"


async def test_values_of_an_ignored_column_are_not_returned(staff):
    preview = await preview_roster(staff, "氏名,国籍,マイナンバー\nRina,ID,987654321098\n")

    assert "987654321098" not in str(preview)


async def test_chosen_columns_replace_the_matched_ones(staff):
    [row] = await preview_rows(
        staff, "name,nickname,origin\nRina Wati,Rina,ID\n", columnFields={1: "display_name", 2: "nationality"}
    )

    assert (row["worker"]["displayName"], row["worker"]["nationality"]) == ("Rina", "ID")


async def test_file_without_a_header_keeps_its_first_row(staff):
    rows = await preview_rows(
        staff, "Rina,Indonesia\nNam,Vietnam\n", columnFields={0: "display_name", 1: "nationality"}
    )

    assert [row["displayName"] for row in rows] == ["Rina", "Nam"]


async def test_preview_lists_the_required_fields_without_a_column(staff):
    preview = await preview_roster(staff, "name,origin\nRina,ID\n")

    assert preview["missingFields"] == ["nationality"]


async def test_import_requires_the_nationality_column(staff):
    response = await send_roster(staff, "/roster-imports", "name,origin\nRina,ID\n")

    assert get_rejection(response) == (422, "roster_missing_column")


async def test_one_field_cannot_have_two_columns(staff):
    response = await send_roster(
        staff, "/roster-imports", "a,b\nc,d\n", columnFields={0: "email", 1: "email"}
    )

    assert get_invalid_fields(response) == ["options.columnFields"]
