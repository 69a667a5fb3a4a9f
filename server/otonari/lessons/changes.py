"""Audit events, socket events and notifications about a lesson."""

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.core.runtime import Transaction
from otonari.lessons.models import Lesson
from otonari.lessons.queries import select_member_ids
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.notifications.text import TextKey
from otonari.organisations.models import Organisation
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids


async def emit_lesson_changed(transaction: Transaction, lesson: Lesson) -> None:
    """Other workers get no event, which keeps the cost independent of their number."""
    staff_ids = await transaction.scalars(select_active_staff_ids(lesson.org_id))
    member_ids = await transaction.scalars(select_member_ids(lesson))
    emit_resource_changed(transaction, [*staff_ids, *member_ids], "lessons")


async def publish_lesson_change(transaction: Transaction, actor: User, lesson: Lesson, action: str) -> None:
    record_audit_event(transaction, actor, action, lesson.id)
    await emit_lesson_changed(transaction, lesson)


def build_notification(lesson: Lesson, kind: str, actor: User | None = None) -> NotificationContent:
    return NotificationContent(
        kind,
        NotificationCategory.TASKS,
        route="LessonDetail",
        params={"lessonId": lesson.id},
        values={"title": lesson.title or TextKey("lessonDefaultTitle"), "time": lesson.starts_at},
        actor_id=actor.id if actor else None,
    )


async def notify_lesson_members(transaction: Transaction, actor: User, lesson: Lesson, kind: str) -> None:
    await notify(transaction, select_member_ids(lesson), build_notification(lesson, kind, actor))


async def notify_teacher(transaction: Transaction, actor: User, lesson: Lesson) -> None:
    """Notify the teacher of their assignment, or the support lead that the lesson has no teacher."""
    if lesson.teacher_id:
        await notify(transaction, [lesson.teacher_id], build_notification(lesson, "lesson_assigned", actor))
    else:
        lead_id = select(Organisation.support_lead_id).filter_by(id=lesson.org_id).scalar_subquery()
        recipient_ids = select(User.id).where(User.id == lead_id)
        await notify(transaction, recipient_ids, build_notification(lesson, "lesson_needs_teacher"))
