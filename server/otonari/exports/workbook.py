"""Streams query results into an xlsx workbook, with headings in the request's language."""

import io
import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from fastapi.concurrency import run_in_threadpool
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from sqlalchemy import Row, Select

from otonari.core.clock import JAPAN_TIME_ZONE
from otonari.core.i18n import translate
from otonari.core.runtime import Transaction

# Maps a key under "exportColumns" in the locale files to the function that reads its value from a result row.
Columns = Mapping[str, Callable[[Any], object]]

BATCH_SIZE = 250
COLUMN_WIDTH = 22
HEADING_FONT = Font(bold=True, color="FFFFFF")
HEADING_FILL = PatternFill("solid", fgColor="173B8C")
HEADING_ALIGNMENT = Alignment(wrap_text=True, vertical="center")
# Text that starts with one of these would become a formula or an error value.
FORMULA_PREFIXES = ("=", "+", "-", "@", "#")
XML_ILLEGAL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


@dataclass(frozen=True)
class Sheet:
    # A key under "exportSheets" in the locale files.
    name: str
    statement: Select[*tuple[Any, ...]]
    columns: Columns


def build_cell(worksheet: Any, value: object) -> object:
    if isinstance(value, bool):
        return translate("exportValues.yes" if value else "exportValues.no")
    if isinstance(value, datetime):
        return value.astimezone(JAPAN_TIME_ZONE).replace(tzinfo=None, microsecond=0)
    if not isinstance(value, str):
        return value
    text = XML_ILLEGAL_CHARACTERS.sub(" ", value)
    if not text.startswith(FORMULA_PREFIXES):
        return text or None
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    # Keeps the cell text after someone edits it.
    cell.number_format = FORMAT_TEXT
    return cell


def create_worksheet(workbook: Workbook, sheet: Sheet) -> Any:
    worksheet = workbook.create_sheet(translate(f"exportSheets.{sheet.name}"))
    worksheet.freeze_panes = "A2"
    headings = []
    for number, key in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(number)].width = COLUMN_WIDTH
        cell = WriteOnlyCell(worksheet, translate(f"exportColumns.{key}"))
        cell.font, cell.fill, cell.alignment = HEADING_FONT, HEADING_FILL, HEADING_ALIGNMENT
        headings.append(cell)
    worksheet.append(headings)
    return worksheet


def append_rows(worksheet: Any, columns: Columns, rows: Sequence[Row[*tuple[Any, ...]]]) -> None:
    for row in rows:
        worksheet.append([build_cell(worksheet, read_value(row)) for read_value in columns.values()])


async def build_workbook(transaction: Transaction, sheets: Sequence[Sheet]) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = create_worksheet(workbook, sheet)
        result = await transaction.stream(sheet.statement.execution_options(yield_per=BATCH_SIZE))
        async for rows in result.partitions():
            await run_in_threadpool(append_rows, worksheet, sheet.columns, rows)
    output = io.BytesIO()
    await run_in_threadpool(workbook.save, output)
    return output.getvalue()
