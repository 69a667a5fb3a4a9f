"""Streams query results into an xlsx workbook, with headings in the request's language."""

import io
import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from tempfile import TemporaryDirectory
from typing import Any

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Row, Select
from xlsxwriter import Workbook

from otonari.core.clock import JAPAN_TIME_ZONE
from otonari.core.i18n import translate
from otonari.core.runtime import Transaction

# Maps a key under "exportColumns" in the locale files to the function that reads its value from a result row.
Columns = Mapping[str, Callable[[Any], object]]

BATCH_SIZE = 250
COLUMN_WIDTH = 22
HEADING_FORMAT = {
    "bold": True,
    "font_color": "#FFFFFF",
    "bg_color": "#173B8C",
    "text_wrap": True,
    "valign": "vcenter",
}
# Text that starts with one of these would become a formula or an error value when its cell is edited.
FORMULA_PREFIXES = ("=", "+", "-", "@", "#")
XML_ILLEGAL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


@dataclass(frozen=True)
class Sheet:
    # A key under "exportSheets" in the locale files.
    name: str
    statement: Select[*tuple[Any, ...]]
    columns: Columns


class SheetWriter:
    def __init__(self, workbook: Workbook, sheet: Sheet) -> None:
        self.columns = sheet.columns
        self.row_index = 0
        self.date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        self.datetime_format = workbook.add_format({"num_format": "yyyy-mm-dd h:mm:ss"})
        self.text_format = workbook.add_format({"num_format": "@"})
        self.worksheet = workbook.add_worksheet(translate(f"exportSheets.{sheet.name}"))
        self.worksheet.freeze_panes(1, 0)
        self.worksheet.set_column(0, len(sheet.columns) - 1, COLUMN_WIDTH)
        headings = [translate(f"exportColumns.{key}") for key in sheet.columns]
        self.worksheet.write_row(0, 0, headings, workbook.add_format(HEADING_FORMAT))

    def write_cell(self, column_index: int, value: object) -> None:
        position = (self.row_index, column_index)
        match value:
            case None | "":
                pass
            case str():
                cell_format = self.text_format if value.startswith(FORMULA_PREFIXES) else None
                self.worksheet.write_string(*position, XML_ILLEGAL_CHARACTERS.sub(" ", value), cell_format)
            case bool():
                self.write_cell(column_index, translate("exportValues.yes" if value else "exportValues.no"))
            case datetime():
                japan_time = value.astimezone(JAPAN_TIME_ZONE).replace(tzinfo=None, microsecond=0)
                self.worksheet.write_datetime(*position, japan_time, self.datetime_format)
            case date():
                self.worksheet.write_datetime(*position, value, self.date_format)
            case _:
                self.worksheet.write_number(*position, value)

    def append_rows(self, rows: Sequence[Row[*tuple[Any, ...]]]) -> None:
        for row in rows:
            self.row_index += 1
            for column_index, read_value in enumerate(self.columns.values()):
                self.write_cell(column_index, read_value(row))


async def build_workbook(transaction: Transaction, sheets: Sequence[Sheet]) -> bytes:
    output = io.BytesIO()
    # XlsxWriter buffers the rows in files, which it deletes only after a successful export.
    with TemporaryDirectory() as buffer_directory:
        workbook = Workbook(output, {"constant_memory": True, "tmpdir": buffer_directory})
        for sheet in sheets:
            writer = SheetWriter(workbook, sheet)
            result = await transaction.stream(sheet.statement.execution_options(yield_per=BATCH_SIZE))
            async for rows in result.partitions():
                await run_in_threadpool(writer.append_rows, rows)
        await run_in_threadpool(workbook.close)
    return output.getvalue()
