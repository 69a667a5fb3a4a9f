from otonari.core.errors import InvalidValueError
from otonari.core.schemas import Date, Schema


class PeriodQuery(Schema):
    """Both dates are included."""

    date_from: Date
    date_to: Date

    def check_order(self) -> None:
        if self.date_to < self.date_from:
            raise InvalidValueError("period_reversed", field="date_to")
