from datetime import timedelta

import time_machine

from otonari.core.clock import get_japan_today, get_now


def format_relative_date(day_offset):
    return (get_japan_today() + timedelta(days=day_offset)).isoformat()


def format_relative_time(**offset):
    return (get_now() + timedelta(**offset)).isoformat()


def shift_clock(**offset):
    """Return a context manager that shifts the clock by `timedelta(**offset)`."""
    return time_machine.travel(get_now() + timedelta(**offset))
