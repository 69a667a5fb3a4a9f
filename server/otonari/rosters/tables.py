"""The rows of text that every file format is reduced to, and the search for their header."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import NamedTuple

from otonari.core.errors import InvalidValueError, TooLargeError
from otonari.rosters.headers import match_headings
from otonari.rosters.vocabulary import find_country_code

MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30


class TableRow(NamedTuple):
    # One-based, as a spreadsheet shows it.
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


NO_HEADER = TableRow(0, [])


@dataclass
class Table:
    header: TableRow
    rows: list[TableRow]
    # Empty for a text file.
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def iterate_filled_rows(records: Iterable[Sequence[str]]) -> Iterator[TableRow]:
    for number, record in enumerate(records, start=1):
        if any(record[MAX_COLUMN_COUNT:]):
            raise TooLargeError("roster_too_many_columns", field="file", limit=MAX_COLUMN_COUNT)
        cells = [cell.strip().strip("\ufeff\u200b\x1a") for cell in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            yield TableRow(number, cells)


def score_header(row: TableRow) -> tuple[int, int]:
    """Rank by recognised headings, then by filled cells. One match alone may be a label in a title row."""
    match_count = len(match_headings(row.cells))
    return match_count if match_count > 1 else 0, sum(map(bool, row.cells))


def find_header(rows: Iterable[TableRow]) -> TableRow:
    return max(islice(rows, HEADER_SEARCH_ROW_COUNT), key=score_header, default=NO_HEADER)


def build_table(filled_rows: Iterable[TableRow]) -> Table:
    rows = list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
    header = find_header(rows)
    # A row that names a country and no field is a worker, in a file that has no header.
    if any(map(find_country_code, header.cells)) and not match_headings(header.cells):
        header = NO_HEADER
    data_rows = [row for row in rows if row.number > header.number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise TooLargeError("roster_too_many_rows", field="file", limit=f"{MAX_ROW_COUNT:,}")
    if not data_rows:
        raise InvalidValueError("roster_empty", field="file")
    return Table(header, data_rows)
