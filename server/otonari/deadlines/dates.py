from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from otonari import legal
from otonari.deadlines.models import DeadlineKind

REMINDER_LEAD_DAYS = (30, 7, 3, 1, 0)
OVERDUE_REMINDER_INTERVAL = timedelta(days=7)


def calculate_fiscal_year_end(day: date) -> date:
    """Return the last day of the fiscal year that contains `day`."""
    end_year = day.year + 1 if day.month >= legal.FISCAL_YEAR_START_MONTH else day.year
    return date(end_year, legal.FISCAL_YEAR_START_MONTH, 1) - timedelta(days=1)


def calculate_filing_window(kind: DeadlineKind, trigger_date: date) -> tuple[date, date]:
    """Return (opens_on, due_on). A period in days does not count `trigger_date` itself."""
    match kind:
        case DeadlineKind.RESIDENCE_RENEWAL:
            return trigger_date - relativedelta(months=legal.RESIDENCE_RENEWAL_MONTHS), trigger_date
        case DeadlineKind.ANNUAL_NOTIFICATION:
            due_on = date(trigger_date.year, *legal.ANNUAL_NOTIFICATION_END_MONTH_DAY)
            return trigger_date + timedelta(days=1), due_on
        case DeadlineKind.ADDRESS_REGISTRATION:
            return trigger_date, trigger_date + timedelta(days=legal.ADDRESS_REGISTRATION_DAYS)
        case _:
            return trigger_date, trigger_date + timedelta(days=legal.NOTIFICATION_DEADLINE_DAYS)


def calculate_next_reminder_date(due_on: date, today: date) -> date:
    """Return the first reminder date after `today`."""
    reminder_dates = [due_on - timedelta(days=lead_days) for lead_days in REMINDER_LEAD_DAYS]
    first_overdue_date = due_on + timedelta(days=1)
    future_dates = [day for day in (*reminder_dates, first_overdue_date) if day > today]
    return min(future_dates, default=today + OVERDUE_REMINDER_INTERVAL)
