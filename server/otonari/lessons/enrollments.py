from uuid import UUID

from otonari.audit.service import record_audit_event
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, ForbiddenError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.lessons.changes import emit_lesson_changed
from otonari.lessons.models import Lesson, LessonEnrollment
from otonari.lessons.queries import select_enrollment, select_visible_lessons
from otonari.lessons.service import check_lesson_active
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus
from otonari.workers.queries import select_visible_workers


async def enroll_worker(transaction: Transaction, user: User, lesson_id: UUID) -> None:
    """Idempotent. The lesson's row lock serialises concurrent enrollments."""
    lesson = await lock_record(transaction, select_visible_lessons(user), lesson_id)
    check_lesson_active(lesson)
    if await transaction.scalar(select_enrollment(lesson.id, user.id)):
        return
    if lesson.enrollment_count >= lesson.capacity:
        raise ConflictError("lesson_full")
    worker = await get_record(transaction, select_visible_workers(user), user.id)
    if worker.employment_status == EmploymentStatus.DEPARTED:
        raise ForbiddenError("forbidden")
    transaction.add(LessonEnrollment(lesson_id=lesson.id, worker_id=user.id))
    lesson.enrollment_count += 1
    await emit_lesson_changed(transaction, lesson)


async def cancel_enrollment(transaction: Transaction, user: User, lesson_id: UUID) -> None:
    """Idempotent. An enrollment with attendance is a record, so it is not cancellable."""
    lesson = await lock_record(transaction, select_visible_lessons(user), lesson_id)
    enrollment = await transaction.scalar(select_enrollment(lesson.id, user.id))
    if enrollment is None:
        return
    if enrollment.attended_at:
        raise ConflictError("lesson_attended")
    # Before the deletion, so that the worker's other devices are among the recipients.
    await emit_lesson_changed(transaction, lesson)
    await transaction.delete(enrollment)
    lesson.enrollment_count -= 1


async def record_attendance(transaction: Transaction, user: User, lesson: Lesson) -> None:
    enrollment = await transaction.scalar(select_enrollment(lesson.id, user.id))
    if enrollment and not enrollment.attended_at:
        enrollment.attended_at = get_now()
        record_audit_event(transaction, user, "lesson_attended", lesson.id, user.id)
        await emit_lesson_changed(transaction, lesson)
