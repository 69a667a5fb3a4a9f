from datetime import date, datetime
from typing import TypeVar

from otonari.core.clock import CLOCK_SKEW_TOLERANCE, get_japan_today, get_now
from otonari.core.errors import InvalidValueError

ValueT = TypeVar("ValueT")


def check_not_in_future(value: date | datetime | None, *, field: str) -> None:
    latest_value = get_now() + CLOCK_SKEW_TOLERANCE if isinstance(value, datetime) else get_japan_today()
    if value and value > latest_value:
        raise InvalidValueError("date_in_future", field=field)


def remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))
