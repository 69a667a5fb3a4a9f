from datetime import timedelta
from functools import cache
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, CompoundSelect, Select, false, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import with_expression

from otonari.core.clock import get_now
from otonari.lessons.models import Lesson, LessonEnrollment
from otonari.lessons.schemas import MAX_DURATION_MIN, EnrollmentResponse
from otonari.users.models import Role, User


def select_visible_lessons(user: User) -> Select[Lesson]:
    if user.role in (Role.STAFF, Role.WORKER):
        return select(Lesson).where(Lesson.org_id == user.org_id)
    if user.role == Role.SUPPORTER and user.approved:
        return select(Lesson).where(Lesson.teacher_id == user.id)
    return select(Lesson).where(false())


@cache
def select_enrollment_array() -> Select[Any]:
    """The enrollments of the enclosing query's lesson as JSON, which is faster than 15 ORM records."""
    columns = {name: getattr(LessonEnrollment, name) for name in EnrollmentResponse.model_fields}
    enrollment = func.json_build_object(*chain.from_iterable(columns.items()))
    enrollments = func.json_agg(aggregate_order_by(enrollment, LessonEnrollment.created_at))
    statement = select(func.coalesce(enrollments, func.json_build_array(), type_=JSON))
    return statement.where(LessonEnrollment.lesson_id == Lesson.id)


def select_lessons_with_enrollments(user: User) -> Select[Lesson]:
    enrollments = select_enrollment_array()
    if user.role == Role.WORKER:
        enrollments = enrollments.where(LessonEnrollment.worker_id == user.id)
    return select_visible_lessons(user).options(
        with_expression(Lesson.visible_enrollments, enrollments.scalar_subquery())
    )


def build_upcoming_condition() -> ColumnElement[bool]:
    """Matches lessons that have not ended. The bound on `starts_at` alone lets an index apply."""
    now = get_now()
    ends_at = Lesson.starts_at + Lesson.duration_min * timedelta(minutes=1)
    return (Lesson.starts_at > now - timedelta(minutes=MAX_DURATION_MIN)) & (ends_at > now)


def build_past_condition() -> ColumnElement[bool]:
    return (Lesson.starts_at < get_now()) & ~build_upcoming_condition()


def build_membership_condition(user: User) -> ColumnElement[bool]:
    """Matches the lessons that `user` teaches or is enrolled in."""
    if user.role == Role.WORKER:
        return Lesson.enrollments.any(LessonEnrollment.worker_id == user.id)
    return Lesson.teacher_id == user.id


def select_member_ids(lesson: Lesson) -> CompoundSelect[UUID]:
    """The teacher and the enrolled workers."""
    worker_ids = select(LessonEnrollment.worker_id).filter_by(lesson_id=lesson.id)
    return worker_ids.union(select(User.id).filter_by(id=lesson.teacher_id))


def select_enrollment(lesson_id: UUID, worker_id: UUID) -> Select[LessonEnrollment]:
    return select(LessonEnrollment).filter_by(lesson_id=lesson_id, worker_id=worker_id)


def select_eligible_teachers(org_id: UUID | None) -> Select[User]:
    is_organisation_staff = (User.role == Role.STAFF) & (User.org_id == org_id)
    is_approved_supporter = (User.role == Role.SUPPORTER) & User.approved
    return select(User).where(User.is_active, is_organisation_staff | is_approved_supporter)
