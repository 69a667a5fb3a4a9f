from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import QueryableAttribute

from otonari.core.clock import get_japan_day_end, get_japan_day_start
from otonari.core.errors import InvalidValueError
from otonari.core.schemas import Date, Schema


class PeriodQuery(Schema):
    """Both dates are included."""

    date_from: Date
    date_to: Date

    def check_order(self) -> None:
        if self.date_to < self.date_from:
            raise InvalidValueError("period_reversed", field="date_to")


def build_period_condition(time_column: QueryableAttribute[Any], period: PeriodQuery) -> ColumnElement[bool]:
    return time_column.between(get_japan_day_start(period.date_from), get_japan_day_end(period.date_to))
