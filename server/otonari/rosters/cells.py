"""Converts the text of one cell to its field's value."""

import re
from datetime import date

from otonari.core.clock import get_japan_today
from otonari.rosters.dates import AmbiguousDateError, DateOrder, parse_date
from otonari.rosters.headers import RosterField
from otonari.rosters.vocabulary import find_country_code, find_language_code, find_sex

PAST_DATE_FIELDS = (RosterField.LAST_MEETING_DATE, RosterField.BIRTH_DATE)
DATE_FIELDS = (
    *PAST_DATE_FIELDS,
    RosterField.ARRIVAL_DATE,
    RosterField.RESIDENCE_APP_DATE,
    RosterField.CARD_EXPIRY_DATE,
)
# Maps a field to the function that finds its code, and to the error code for an unknown name.
VOCABULARY_FIELDS = {
    RosterField.NATIONALITY: (find_country_code, "cell_unknown_country"),
    RosterField.LANGUAGE: (find_language_code, "cell_unknown_language"),
    RosterField.SEX: (find_sex, "cell_invalid_value"),
}

PLACEHOLDER_PATTERN = re.compile(r"[-‐–—―−ー－]*|n/a|none|null|tbd|なし|無し|未定|未実施|不明", re.IGNORECASE)
# Saving as CP932 converts "Nguyễn" to "Nguy?n". Private-use characters show only on their author's computer.
UNREADABLE_PATTERN = re.compile(r"[?\ufffd\ue000-\uf8ff]|^#(N/A|[A-Z/0]+!)$")
LINE_BREAK_PATTERN = re.compile(r"[\x00-\x1f\xa0]+")
MOBILE_NUMBER_WITHOUT_ZERO_PATTERN = re.compile(r"[789]0\d{8}")


class CellError(ValueError):
    def __init__(self, code: str) -> None:
        """`code` is a key under "errors" in the locale files."""
        super().__init__(code)
        self.code = code


def convert_date(field: RosterField, text: str, date_orders: set[DateOrder]) -> date:
    try:
        value = parse_date(text, date_orders)
    except AmbiguousDateError as error:
        raise CellError("cell_ambiguous_date") from error
    except ValueError as error:
        raise CellError("cell_invalid_date") from error
    if field in PAST_DATE_FIELDS and value > get_japan_today():
        raise CellError("cell_date_in_future")
    return value


def convert_cell(
    field: RosterField, text: str, date_orders: dict[RosterField, set[DateOrder]]
) -> str | date | None:
    if PLACEHOLDER_PATTERN.fullmatch(text):
        return None
    if field in DATE_FIELDS:
        return convert_date(field, text, date_orders[field])
    if field in VOCABULARY_FIELDS:
        find_code, error_code = VOCABULARY_FIELDS[field]
        if code := find_code(text):
            return code
        raise CellError(error_code)
    if UNREADABLE_PATTERN.search(text):
        raise CellError("cell_unreadable_text")
    # A spreadsheet stores 09012345678 as a number, which drops the zero.
    if field == RosterField.PHONE and MOBILE_NUMBER_WITHOUT_ZERO_PATTERN.fullmatch(text):
        return f"0{text}"
    return LINE_BREAK_PATTERN.sub(" ", text)
