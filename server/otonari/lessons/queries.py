from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, false, select
from sqlalchemy.orm import selectinload

from otonari.core.clock import get_now
from otonari.lessons.models import Lesson, LessonEnrollment
from otonari.lessons.schemas import MAX_DURATION_MIN
from otonari.users.models import Role, User


def select_visible_lessons(user: User) -> Select[Lesson]:
    if user.role in (Role.STAFF, Role.WORKER):
        return select(Lesson).where(Lesson.org_id == user.org_id)
    if user.role == Role.SUPPORTER and user.approved:
        return select(Lesson).where(Lesson.teacher_id == user.id)
    return select(Lesson).where(false())


def select_lessons_with_enrollments(user: User) -> Select[Lesson]:
    enrollments = Lesson.enrollments
    own_enrollments = enrollments.and_(LessonEnrollment.worker_id == user.id)
    return select_visible_lessons(user).options(
        selectinload(own_enrollments if user.role == Role.WORKER else enrollments)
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
