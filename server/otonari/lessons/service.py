"""Scheduling by staff."""

from datetime import timedelta
from uuid import UUID, uuid4

from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.lessons.changes import notify_lesson_members, notify_teacher, publish_lesson_change
from otonari.lessons.models import Lesson, LessonStatus
from otonari.lessons.queries import select_eligible_teachers, select_visible_lessons
from otonari.lessons.schemas import LessonCancellation, LessonCreate, LessonUpdate
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User


def check_lesson_active(lesson: Lesson) -> None:
    if lesson.status == LessonStatus.CANCELLED:
        raise ConflictError("lesson_cancelled")
    if lesson.has_ended:
        raise ConflictError("lesson_ended")


def check_lesson_time(lesson: Lesson) -> None:
    if lesson.has_ended:
        raise InvalidValueError("lesson_in_past", field="starts_at")


async def check_teacher(transaction: Transaction, staff: User, teacher_id: UUID) -> None:
    if not await transaction.scalar(select_eligible_teachers(staff.org_id).where(User.id == teacher_id)):
        raise InvalidValueError("teacher_not_eligible", field="teacher_id")


async def create_lessons(transaction: Transaction, staff: User, body: LessonCreate) -> list[Lesson]:
    """Create `body.week_count` lessons, one week apart. The first has `body.id`."""
    await check_teacher(transaction, staff, body.teacher_id)
    lessons = [
        Lesson(
            **body.get_values("id", "starts_at", "week_count"),
            id=uuid4() if week_index else body.id,
            org_id=staff.org_id,
            series_id=body.id if body.week_count > 1 else None,
            starts_at=body.starts_at + timedelta(weeks=week_index),
        )
        for week_index in range(body.week_count)
    ]
    check_lesson_time(lessons[0])
    transaction.add_all(lessons)
    await publish_lesson_change(transaction, staff, lessons[0], "lesson_created")
    await notify_teacher(transaction, staff, lessons[0])
    return lessons


async def update_lesson(transaction: Transaction, staff: User, lesson_id: UUID, body: LessonUpdate) -> None:
    lesson = await lock_record(transaction, select_visible_lessons(staff), lesson_id)
    check_lesson_active(lesson)
    check_edit_conflict(lesson, body)
    if body.capacity and body.capacity < lesson.enrollment_count:
        raise InvalidValueError("capacity_below_enrollments", field="capacity", count=lesson.enrollment_count)
    if body.teacher_id:
        await check_teacher(transaction, staff, body.teacher_id)
    if body.teacher_id and lesson.teacher_id:
        emit_resource_changed(transaction, [lesson.teacher_id], "lessons")

    changed_fields = apply_changes(lesson, body.get_changes())
    check_lesson_time(lesson)
    if "teacher_id" in changed_fields:
        await notify_teacher(transaction, staff, lesson)
    if "starts_at" in changed_fields:
        await notify_lesson_members(transaction, staff, lesson, "lesson_rescheduled")
    if changed_fields:
        await publish_lesson_change(transaction, staff, lesson, "lesson_updated")


async def cancel_lesson(
    transaction: Transaction, staff: User, lesson_id: UUID, body: LessonCancellation
) -> None:
    first_lesson = await lock_record(transaction, select_visible_lessons(staff), lesson_id)
    check_lesson_active(first_lesson)
    lessons = [first_lesson]
    if body.includes_later_weeks and first_lesson.series_id:
        later_lessons = select_visible_lessons(staff).where(
            Lesson.series_id == first_lesson.series_id,
            Lesson.starts_at > first_lesson.starts_at,
            Lesson.status == LessonStatus.SCHEDULED,
        )
        lessons += await transaction.scalars(
            later_lessons.order_by(Lesson.starts_at).with_for_update(of=Lesson)
        )
    for lesson in lessons:
        lesson.status = LessonStatus.CANCELLED
        await publish_lesson_change(transaction, staff, lesson, "lesson_cancelled")
        await notify_lesson_members(transaction, staff, lesson, "lesson_cancelled")
