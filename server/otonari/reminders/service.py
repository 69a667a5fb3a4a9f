"""The local notifications that a phone schedules, so that it can remind its user without a connection."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import load_only

from otonari.accompany_requests.models import AccompanyRequest, AccompanyStatus
from otonari.accompany_requests.queries import select_visible_requests
from otonari.core.clock import get_now
from otonari.core.i18n import translate
from otonari.core.runtime import Transaction
from otonari.lessons.models import Lesson, LessonStatus
from otonari.lessons.queries import build_membership_condition, select_visible_lessons
from otonari.notifications.models import NotificationSettings
from otonari.notifications.text import format_japan_time
from otonari.reminders.schemas import ReminderResponse
from otonari.tasks.models import OPEN_TASK_STATUSES, SupportTask
from otonari.tasks.queries import select_visible_tasks
from otonari.tasks.templates import get_task_title
from otonari.users.models import Role, User

LEAD_TIMES = {"day": timedelta(days=1), "hour": timedelta(hours=1)}
SCHEDULING_PERIOD = timedelta(days=21)
# iOS keeps at most 64 scheduled notifications per app.
MAX_REMINDER_COUNT = 60


@dataclass(frozen=True)
class Appointment:
    id: UUID
    title: str
    starts_at: datetime
    place: str | None
    route: str
    id_parameter: str


async def list_task_appointments(transaction: Transaction, user: User) -> list[Appointment]:
    """A worker's own tasks, or those assigned to another user. An upcoming meeting is a task too."""
    attendee_id = SupportTask.worker_id if user.role == Role.WORKER else SupportTask.assignee_id
    tasks = await transaction.scalars(
        select_visible_tasks(user)
        .options(
            load_only(
                SupportTask.category,
                SupportTask.template_key,
                SupportTask.title,
                SupportTask.scheduled_at,
                SupportTask.place,
            )
        )
        .where(
            attendee_id == user.id,
            SupportTask.status.in_(OPEN_TASK_STATUSES),
            SupportTask.scheduled_at.between(get_now(), get_now() + SCHEDULING_PERIOD),
        )
        .order_by(SupportTask.scheduled_at)
        .limit(MAX_REMINDER_COUNT)
    )
    return [
        Appointment(
            task.id,
            get_task_title(task, user.language),
            task.scheduled_at,
            task.place,
            "TaskDetail",
            "taskId",
        )
        for task in tasks
    ]


async def list_lesson_appointments(transaction: Transaction, user: User) -> list[Appointment]:
    lessons = await transaction.scalars(
        select_visible_lessons(user)
        .options(load_only(Lesson.title, Lesson.starts_at))
        .where(
            build_membership_condition(user),
            Lesson.status == LessonStatus.SCHEDULED,
            Lesson.starts_at.between(get_now(), get_now() + SCHEDULING_PERIOD),
        )
        .order_by(Lesson.starts_at)
        .limit(MAX_REMINDER_COUNT)
    )
    default_title = translate("lessonDefaultTitle", user.language)
    return [
        Appointment(
            lesson.id, lesson.title or default_title, lesson.starts_at, None, "LessonDetail", "lessonId"
        )
        for lesson in lessons
    ]


async def list_visit_appointments(transaction: Transaction, user: User) -> list[Appointment]:
    if user.role not in (Role.WORKER, Role.SUPPORTER):
        return []
    requests = await transaction.scalars(
        select_visible_requests(user).where(
            AccompanyRequest.status == AccompanyStatus.ACCEPTED,
            AccompanyRequest.date.between(get_now(), get_now() + SCHEDULING_PERIOD),
        )
    )
    title = translate("reminders.buddyVisit", user.language)
    return [
        Appointment(request.id, title, request.date, request.meeting_point, "AccompanyRequest", "requestId")
        for request in requests
    ]


def calculate_reminder_time(appointment: Appointment, lead_name: str) -> datetime:
    return appointment.starts_at - LEAD_TIMES[lead_name]


def build_reminder(appointment: Appointment, lead_name: str, language: str) -> ReminderResponse:
    details = [format_japan_time(appointment.starts_at, language), appointment.place]
    return ReminderResponse(
        id=f"{appointment.id}:{lead_name}",
        remind_at=calculate_reminder_time(appointment, lead_name),
        title=translate(f"reminders.{lead_name}", language, title=appointment.title),
        body=" · ".join(filter(None, details)),
        route=appointment.route,
        params={appointment.id_parameter: appointment.id},
    )


async def list_reminders(transaction: Transaction, user: User) -> list[ReminderResponse]:
    settings = await transaction.get(NotificationSettings, user.id)
    if settings and not settings.reminders_enabled:
        return []
    appointments = [
        *await list_task_appointments(transaction, user),
        *await list_lesson_appointments(transaction, user),
        *await list_visit_appointments(transaction, user),
    ]
    now = get_now()
    occurrences = [
        (appointment, lead_name)
        for appointment in appointments
        for lead_name in LEAD_TIMES
        if calculate_reminder_time(appointment, lead_name) > now
    ]
    occurrences.sort(key=lambda occurrence: calculate_reminder_time(*occurrence))
    return [build_reminder(*occurrence, user.language) for occurrence in occurrences[:MAX_REMINDER_COUNT]]
