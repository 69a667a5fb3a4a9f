"""Parses Gregorian and Japanese-era dates. An ambiguous order of day and month is an error."""

import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, timedelta
from enum import StrEnum

from dateutil.parser import parserinfo
from japanera import ERA_DATA_GENERAL
from openpyxl.utils.datetime import WINDOWS_EPOCH

from otonari.core.clock import get_japan_today, to_japan_date
from otonari.core.schemas import MIN_YEAR


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"
    YEAR_FIRST = "ymd"


class AmbiguousDateError(ValueError):
    pass


MAX_YEARS_AHEAD = 10
ENGLISH_NAMES = parserinfo()
FIRST_YEAR_BY_ERA: dict[str, int] = {
    name.lower(): era.since.year
    for era in ERA_DATA_GENERAL
    if era.since.year >= MIN_YEAR
    for name in (era.kanji, era.kanji[0], era.english_head, era.english_vowel_shortened)
}

ZONED_TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-][\d:]+)")
TIME_PATTERN = re.compile(r"[ t]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?$")
WEEKDAY_PATTERN = re.compile(
    r"\([月火水木金土日]\)|[月火水木金土日]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*"
)
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_年月日ー]+")


def split_date(text: str) -> list[str]:
    """Return the numbers and words of `text`, without separators, weekday or time."""
    text = unicodedata.normalize("NFKC", text).lower().replace("元", "1")
    for pattern in (TIME_PATTERN, WEEKDAY_PATTERN, ORDINAL_SUFFIX_PATTERN):
        text = pattern.sub("", text)
    return TOKEN_PATTERN.findall(text)


def get_max_year() -> int:
    return get_japan_today().year + MAX_YEARS_AHEAD


def parse_year(token: str) -> int:
    if len(token) == 4:
        return int(token)
    if len(token) != 2:
        raise ValueError(f"year must have 2 or 4 digits, got {len(token)}")
    year = 2000 + int(token)
    return year if year <= get_max_year() else year - 100


def list_candidate_dates(tokens: list[str]) -> dict[DateOrder, date]:
    """Return the date that three numeric `tokens` denote in each order that gives a valid one."""
    candidates = {}
    starts_with_year = bool(tokens) and len(tokens[0]) == 4
    for order in [DateOrder.YEAR_FIRST] if starts_with_year else DateOrder:
        with suppress(ValueError, OverflowError):
            parts = dict(zip(order.value, tokens, strict=True))
            candidates[order] = date(parse_year(parts["y"]), int(parts["m"]), int(parts["d"]))
    return candidates


def infer_date_orders(column: Iterable[str], chosen_order: DateOrder | None) -> set[DateOrder]:
    """Return the orders that fit every date of `column`. `chosen_order` applies if several remain."""
    orders = set(DateOrder)
    for tokens in map(split_date, set(column)):
        # A leading four-digit year does not constrain the order of the column's other dates.
        if tokens and len(tokens[0]) <= 2 and (candidates := list_candidate_dates(tokens)):
            orders &= candidates.keys()
    # If the dates have no order in common, every order remains possible.
    orders = orders or set(DateOrder)
    return {chosen_order} if chosen_order and chosen_order in orders else orders


def resolve_numeric_date(tokens: list[str], orders: set[DateOrder]) -> date:
    candidates = list_candidate_dates(tokens)
    dates = {candidates[order] for order in orders & candidates.keys()} or set(candidates.values())
    if not dates:
        raise ValueError("tokens form no valid date")
    if len(dates) > 1:
        raise AmbiguousDateError(f"tokens form {len(dates)} valid dates")
    return dates.pop()


def convert_tokens(tokens: list[str], orders: set[DateOrder]) -> date:
    match tokens:
        case [digits] if len(digits) == 8:
            return date.fromisoformat(digits)
        case [excel_serial] if len(excel_serial) == 5:
            return WINDOWS_EPOCH.date() + timedelta(days=int(excel_serial))
        case [era, year, month, day] if era in FIRST_YEAR_BY_ERA and int(year) > 0:
            return date(FIRST_YEAR_BY_ERA[era] + int(year) - 1, int(month), int(day))
        case [year, name, day] if len(year) == 4 and (month_number := ENGLISH_NAMES.month(name)):
            return date(int(year), month_number, int(day))
        case [day, name, year] if month_number := ENGLISH_NAMES.month(name):
            return date(parse_year(year), month_number, int(day))
        case [name, day, year] if month_number := ENGLISH_NAMES.month(name):
            return date(parse_year(year), month_number, int(day))
        case _:
            return resolve_numeric_date(tokens, orders)


def parse_date(text: str, orders: set[DateOrder]) -> date:
    """Raise AmbiguousDateError if `orders` allow several dates, and ValueError if `text` is no date."""
    try:
        if ZONED_TIMESTAMP_PATTERN.fullmatch(text):
            value = to_japan_date(datetime.fromisoformat(text))
        else:
            value = convert_tokens(split_date(text), orders)
    except OverflowError as error:
        raise ValueError("text holds a number outside the range of a date") from error
    if not MIN_YEAR < value.year <= get_max_year():
        raise ValueError(f"year must be after {MIN_YEAR} and at most {get_max_year()}, got {value.year}")
    return value
