"""Reads xlsx workbooks as a stream."""

import io
import re
from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from datetime import datetime

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string
from openpyxl.xml.constants import MAX_ROW

from otonari.core.errors import ApiError, InvalidValueError, TooLargeError
from otonari.core.middleware import BYTES_PER_MEGABYTE
from otonari.rosters.headers import list_missing_fields, match_headings
from otonari.rosters.tables import NO_HEADER, Table, build_table, find_header, iterate_filled_rows

MAX_UNCOMPRESSED_BYTES = 50 * BYTES_PER_MEGABYTE
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"')


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def find_merged_ranges(reader: ExcelReader, sheet_name: str) -> dict[int, dict[int, int]]:
    """Return {first row number: {column index: last row number}}, which read-only openpyxl omits."""
    sheet_paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    ranges: dict[int, dict[int, int]] = {}
    for match in MERGED_RANGE_PATTERN.finditer(reader.archive.read(sheet_paths[sheet_name])):
        column_index = column_index_from_string(match[1].decode()) - 1
        ranges.setdefault(int(match[2]), {})[column_index] = int(match[3])
    return ranges


def iterate_records(reader: ExcelReader, sheet_name: str) -> Iterator[list[str]]:
    """Yield each row as text. A cell merged over several rows applies to each of them that has content."""
    sheet = reader.wb[sheet_name]
    # Some programs write wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    merged_ranges = find_merged_ranges(reader, sheet_name)
    merged_cells: dict[int, tuple[int, str]] = {}
    for number, values in enumerate(sheet.iter_rows(max_row=MAX_ROW, values_only=True), start=1):
        cells = {index: format_cell(value) for index, value in enumerate(values) if value is not None}
        for index, last_number in merged_ranges.get(number, {}).items():
            merged_cells[index] = (last_number, cells.get(index, ""))
        if cells:
            cells |= {index: text for index, (last, text) in merged_cells.items() if number <= last}
        yield [cells.get(index, "") for index in range(max(cells, default=-1) + 1)]


def find_roster_sheet(reader: ExcelReader, sheet_names: list[str]) -> int:
    """Return the index of the first sheet with the required columns, else of the first with content."""
    filled_indexes = []
    for index, name in enumerate(sheet_names):
        header = find_header(iterate_filled_rows(iterate_records(reader, name)))
        if not list_missing_fields(match_headings(header.cells)):
            return index
        if header != NO_HEADER:
            filled_indexes.append(index)
    return min(filled_indexes, default=0)


def read_sheet(reader: ExcelReader, sheet_index: int | None) -> Table:
    if sum(member.file_size for member in reader.archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise TooLargeError("roster_workbook_too_large", field="file")
    reader.read()
    sheet_names = [sheet.title for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"]
    if sheet_index is None:
        sheet_index = find_roster_sheet(reader, sheet_names)
    elif sheet_index >= len(sheet_names):
        raise InvalidValueError("bad_request", field="sheet_index")
    table = build_table(iterate_filled_rows(iterate_records(reader, sheet_names[sheet_index])))
    return replace(table, sheet_names=sheet_names, sheet_index=sheet_index)


def read_workbook_table(content: bytes, sheet_index: int | None) -> Table:
    try:
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        with closing(reader.archive):
            return read_sheet(reader, sheet_index)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no error base class: a damaged file raises zip, zlib, XML, key, type or value errors.
        raise InvalidValueError("roster_corrupt", field="file") from error
