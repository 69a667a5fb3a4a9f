from sqlalchemy import select

from otonari.core.runtime import Transaction
from otonari.lessons.changes import notify_teacher, publish_lesson_change
from otonari.lessons.enrollments import cancel_enrollment
from otonari.lessons.models import Lesson, LessonEnrollment, LessonStatus
from otonari.lessons.queries import (
    build_membership_condition,
    build_upcoming_condition,
    select_lessons_with_enrollments,
)
from otonari.lessons.schemas import LessonResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import User


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    active_lessons = select(Lesson).where(build_upcoming_condition(), Lesson.status == LessonStatus.SCHEDULED)
    has_unused_enrollment = Lesson.enrollments.any(
        (LessonEnrollment.worker_id == user.id) & LessonEnrollment.attended_at.is_(None)
    )
    for lesson in await transaction.scalars(active_lessons.where(has_unused_enrollment)):
        await cancel_enrollment(transaction, user, lesson.id)
    for lesson in await transaction.scalars(active_lessons.where(Lesson.teacher_id == user.id)):
        await publish_lesson_change(transaction, actor, lesson, "lesson_updated")
        lesson.teacher_id = None
        await notify_teacher(transaction, actor, lesson)


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    statement = select_lessons_with_enrollments(user).where(build_membership_condition(user))
    return {
        "lessons": await export_records(transaction, statement.order_by(Lesson.starts_at), LessonResponse)
    }
