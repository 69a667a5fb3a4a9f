from calendar import monthrange
from datetime import date
from typing import Any

from sqlalchemy import Date, DateTime, Integer, Select, cast, func, select

from otonari.deadlines.models import Deadline
from otonari.deadlines.queries import IS_OPEN, select_visible_deadlines
from otonari.tasks.models import SupportTask
from otonari.tasks.queries import select_visible_tasks
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


def select_schedule_days(user: User, month: date) -> Select[*tuple[Any, ...]]:
    """One row for each day of the month that contains `month`, at one index probe per day and marker."""
    first_day = month.replace(day=1)
    day_count = monthrange(month.year, month.month)[1]
    day_offset = func.generate_series(0, day_count - 1, type_=Integer).column_valued("day_offset")
    day = cast(first_day, Date) + day_offset
    day_start = func.timezone("Asia/Tokyo", cast(day, DateTime))
    next_day_start = func.timezone("Asia/Tokyo", cast(day + 1, DateTime))
    tasks = select_visible_tasks(user).where(
        SupportTask.scheduled_at >= day_start, SupportTask.scheduled_at < next_day_start
    )
    due_workers = select_visible_workers(user).where(Worker.due_sort_date == day)
    deadlines = select_visible_deadlines(user).where(IS_OPEN, Deadline.due_on == day)
    return select(
        day.label("date"),
        tasks.with_only_columns(SupportTask.id).exists().label("has_task"),
        due_workers.with_only_columns(Worker.id).exists().label("has_meeting_due"),
        deadlines.with_only_columns(Deadline.id).exists().label("has_deadline"),
    )
