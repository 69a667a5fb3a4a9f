"""The current time. Every calendar date in the product is a date in Japan."""

from datetime import UTC, date, datetime, time, timedelta, timezone

JAPAN_TIME_ZONE = timezone(timedelta(hours=9))
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_japan_today() -> date:
    return to_japan_date(get_now())


def to_japan_date(instant: datetime) -> date:
    return instant.astimezone(JAPAN_TIME_ZONE).date()


def get_japan_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, JAPAN_TIME_ZONE)


def get_japan_day_end(day: date) -> datetime:
    return datetime.combine(day, time.max, JAPAN_TIME_ZONE)
