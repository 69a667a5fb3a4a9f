import io
import zipfile

import pytest

from otonari.rosters.reader import COMPOUND_FILE_SIGNATURE, ENCRYPTED_STREAM_NAME
from otonari.rosters.workbook_reader import MAX_UNCOMPRESSED_BYTES
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.rosters import create_workbook, send_roster, serialize_workbook

PREVIEW_PATH = "/roster-imports/preview"
SHEET_PATH = "xl/worksheets/sheet1.xml"
WORKBOOK = serialize_workbook(create_workbook([["name", "nationality"], ["Rina", "ID"]]))


def replace_sheet_xml(sheet_xml):
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(WORKBOOK)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in set(source.namelist()) - {SHEET_PATH}:
            target.writestr(name, source.read(name))
        target.writestr(SHEET_PATH, sheet_xml)
    return output.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "roster_empty", id="empty"),
        pytest.param("name,nationality\n", "roster_empty", id="header only"),
        pytest.param(WORKBOOK[:-100], "roster_corrupt", id="truncated"),
        pytest.param(replace_sheet_xml("<worksheet><sheetData><row>"), "roster_corrupt", id="broken XML"),
        pytest.param(COMPOUND_FILE_SIGNATURE + bytes(512), "roster_legacy_format", id="xls"),
        pytest.param(
            COMPOUND_FILE_SIGNATURE + ENCRYPTED_STREAM_NAME, "roster_password_protected", id="password"
        ),
        pytest.param(b"%PDF-1.7", "roster_unsupported_format", id="PDF"),
        pytest.param(
            'name,nationality,notes\nRina,ID,"open\nBudi,ID,\n', "roster_unbalanced_quote", id="quote"
        ),
    ],
)
async def test_unreadable_file_is_rejected_with_its_cause(staff, content, expected_code):
    response = await send_roster(staff, PREVIEW_PATH, content)

    assert get_rejection(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Hélène Renée", "cp1252"),
        ("NIÑO O’Brien", "cp1252"),
        ("Éléonore Hélène", "mac-roman"),
        ("Đinh Thi\u0323 Lan", "cp1258"),
        ("王芳", "gbk"),
        ("สมชาย", "cp874"),
        ("แก้ว", "cp874"),
        ("Rina", "utf-16-le"),
    ],
)
async def test_unsupported_encoding_is_rejected(staff, name, encoding):
    response = await send_roster(staff, PREVIEW_PATH, f"name,nationality\n{name},ID\n".encode(encoding))

    assert get_rejection(response) == (422, "roster_unknown_encoding")


async def test_text_that_is_plausible_in_two_encodings_is_rejected(staff):
    # As Windows-1252, the bytes of this name are "’Â".
    response = await send_roster(staff, PREVIEW_PATH, "name,nationality\n陳,CN\n".encode("cp932"))

    assert get_rejection(response) == (422, "roster_unknown_encoding")


async def test_file_over_the_size_limit_is_rejected(staff):
    response = await send_roster(staff, PREVIEW_PATH, bytes(11 * 1024 * 1024))

    assert get_rejection(response) == (413, "roster_too_large")


async def test_file_over_the_row_limit_is_rejected(staff):
    response = await send_roster(staff, PREVIEW_PATH, "name,nationality\n" + "Rina,ID\n" * 10_001)

    assert get_rejection(response) == (413, "roster_too_many_rows")


async def test_file_over_the_column_limit_is_rejected(staff):
    response = await send_roster(staff, PREVIEW_PATH, "name,nationality" + ",notes" * 199)

    assert get_rejection(response) == (413, "roster_too_many_columns")


async def test_workbook_over_the_uncompressed_limit_is_rejected(staff):
    response = await send_roster(staff, PREVIEW_PATH, replace_sheet_xml(bytes(MAX_UNCOMPRESSED_BYTES)))

    assert get_rejection(response) == (413, "roster_workbook_too_large")


async def test_request_without_a_file_names_the_field(staff):
    assert get_invalid_fields(await staff.post(PREVIEW_PATH)) == ["file"]


async def test_unknown_sheet_index_names_the_field(staff):
    response = await send_roster(staff, PREVIEW_PATH, WORKBOOK, sheetIndex=1)

    assert get_invalid_fields(response) == ["sheetIndex"]
