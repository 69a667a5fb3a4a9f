from datetime import date

import pytest

from tests.support.rosters import create_workbook, preview_roster, preview_rows, serialize_workbook

HEADER = ["氏名", "国籍", "入国日"]
ROSTER = "氏名,国籍,入国日\n王 芳,中国,2025/10/6\nRina Wati,インドネシア,2024/3/15\n"
EXPECTED_WORKERS = [("王 芳", "CN", "2025-10-06"), ("Rina Wati", "ID", "2024-03-15")]
WORKBOOK_ROWS = [HEADER, ["王 芳", "中国", date(2025, 10, 6)], ["Rina Wati", "インドネシア", 20240315]]


async def preview_workers(staff, content, **options):
    workers = [row["worker"] for row in await preview_rows(staff, content, **options)]
    return [(worker["displayName"], worker["nationality"], worker["arrivalDate"]) for worker in workers]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp932", "utf-16"])
async def test_text_encodings(staff, encoding):
    assert await preview_workers(staff, ROSTER.encode(encoding)) == EXPECTED_WORKERS


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Zoë Bélanger-Façîö", "utf-8"),
        ("山田", "cp932"),
        ("グエン Van An", "cp932"),
    ],
)
async def test_name_that_is_valid_in_several_encodings_is_read_as_written(staff, name, encoding):
    workers = await preview_workers(staff, f"name,nationality\n{name},FR\n".encode(encoding))

    assert workers == [(name, "FR", None)]


@pytest.mark.parametrize("delimiter", ["\t", ";", "|", " , "])
async def test_delimiters(staff, delimiter):
    assert await preview_workers(staff, ROSTER.replace(",", delimiter)) == EXPECTED_WORKERS


@pytest.mark.parametrize("line_ending", ["\r\n", "\r", "\n\n", "\n,,\n"])
async def test_line_endings_and_empty_rows(staff, line_ending):
    assert await preview_workers(staff, ROSTER.replace("\n", line_ending)) == EXPECTED_WORKERS


async def test_title_rows_are_skipped(staff):
    title_rows = "名簿; 第1工場; 第2工場\n会社名,さくら食品,作成日,2026/4/1\n\n"

    assert await preview_workers(staff, title_rows + ROSTER) == EXPECTED_WORKERS


async def test_repeated_header_is_skipped(staff):
    assert await preview_workers(staff, ROSTER + "氏名,国籍,入国日\n") == EXPECTED_WORKERS


async def test_row_numbers_are_those_of_the_spreadsheet(staff):
    rows = await preview_rows(staff, 'Roster\n\nname,nationality,notes\nRina,ID,"two\nlines"\n\nBudi,ID,\n')

    assert [row["rowNumber"] for row in rows] == [4, 6]


async def test_workbook_with_date_and_number_cells(staff):
    assert (
        await preview_workers(staff, serialize_workbook(create_workbook(WORKBOOK_ROWS))) == EXPECTED_WORKERS
    )


async def test_sheet_with_the_roster_is_found_after_a_cover_sheet(staff):
    workbook = create_workbook(WORKBOOK_ROWS)
    workbook.create_sheet("表紙", 0).append(["外国人名簿"])

    preview = await preview_roster(staff, serialize_workbook(workbook))

    assert (preview["sheetNames"], preview["sheetIndex"]) == (["表紙", "Sheet"], 1)


async def test_another_sheet_can_be_chosen(staff):
    workbook = create_workbook(WORKBOOK_ROWS)
    second_sheet = workbook.create_sheet("第2工場")
    second_sheet.append(HEADER)
    second_sheet.append(["Budi", "ID"])

    assert await preview_workers(staff, serialize_workbook(workbook), sheetIndex=1) == [("Budi", "ID", None)]


async def test_vertically_merged_cell_applies_to_each_of_its_rows(staff):
    workbook = create_workbook([HEADER, ["Rina", "ID", "2024-03-15"], ["Budi", "ID"], ["Agus", "ID"]])
    workbook.active.merge_cells("C2:C3")

    workers = await preview_workers(staff, serialize_workbook(workbook))

    assert [arrival_date for *_, arrival_date in workers] == ["2024-03-15", "2024-03-15", None]


async def test_ditto_mark_repeats_the_row_above(staff):
    workers = await preview_workers(staff, ROSTER + "Budi,〃,同上\n")

    assert workers[-1] == ("Budi", "ID", "2024-03-15")
