from dataclasses import replace

from sqlalchemy import select

from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.lessons.changes import build_notification
from otonari.lessons.models import ROOM_OPENING_LEAD_TIME, Lesson, LessonStatus
from otonari.lessons.queries import select_member_ids
from otonari.notifications.service import notify
from otonari.scheduler.service import EVERY_FIVE_MINUTES, ScheduledJob


async def notify_open_rooms(transaction: Transaction) -> None:
    lessons = select(Lesson).where(
        Lesson.starts_at.between(get_now(), get_now() + ROOM_OPENING_LEAD_TIME),
        Lesson.status == LessonStatus.SCHEDULED,
    )
    for lesson in await transaction.scalars(lessons):
        content = replace(
            build_notification(lesson, "lesson_open"), deduplication_key=f"{lesson.id}:{lesson.starts_at}"
        )
        await notify(transaction, select_member_ids(lesson), content)


JOBS = [ScheduledJob(notify_open_rooms, EVERY_FIVE_MINUTES)]
