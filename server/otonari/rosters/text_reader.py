"""Reads CSV, TSV and other delimited text."""

import csv
import io
from collections.abc import Iterator

from otonari.core.errors import InvalidValueError
from otonari.rosters.encodings import decode_text
from otonari.rosters.tables import (
    MAX_COLUMN_COUNT,
    Table,
    build_table,
    find_header,
    iterate_filled_rows,
    score_header,
)

DELIMITERS = ",\t;|，"
# Below csv.field_size_limit(), so reading the sample cannot fail.
SAMPLE_LENGTH = 20_000


def detect_delimiter(text: str) -> str:
    """Choose the delimiter that yields the best header. Title rows mislead csv.Sniffer."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        records = csv.reader(io.StringIO(text[:SAMPLE_LENGTH], newline=""), delimiter=delimiter)
        return score_header(find_header(iterate_filled_rows(record[:MAX_COLUMN_COUNT] for record in records)))

    return max(DELIMITERS, key=score_delimiter)


def iterate_records(text: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=detect_delimiter(text), skipinitialspace=True, strict=True
    )
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error as error:
        raise InvalidValueError("roster_unbalanced_quote", field="file", row=record_count + 1) from error


def read_text_table(content: bytes) -> Table:
    return build_table(iterate_filled_rows(iterate_records(decode_text(content))))
