from otonari.core.clock import to_japan_date
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.tasks.models import DutyCategory, SupportTask, TaskStatus, TransportDirection
from otonari.tasks.templates import has_known_template
from otonari.workers.models import EmploymentStatus, Worker

VIDEO_CATEGORIES = (DutyCategory.GUIDANCE, DutyCategory.ORIENTATION, DutyCategory.MEETING)

STATUS_TRANSITIONS = {
    TaskStatus.PLANNED: {TaskStatus.CONFIRMED, TaskStatus.DONE, TaskStatus.CANCELLED},
    TaskStatus.CONFIRMED: {TaskStatus.PLANNED, TaskStatus.DONE, TaskStatus.CANCELLED},
    TaskStatus.DONE: {TaskStatus.PLANNED},
    TaskStatus.CANCELLED: {TaskStatus.PLANNED},
}


def check_task_fields(task: SupportTask) -> None:
    if task.template_key and not has_known_template(task):
        raise InvalidValueError("not_for_this_category", field="template_key")
    if not task.template_key and not task.title:
        raise InvalidValueError("value_required", field="title")
    if task.guidance_format and task.category not in VIDEO_CATEGORIES:
        raise InvalidValueError("not_for_this_category", field="guidance_format")
    if task.transport_direction and task.category != DutyCategory.TRANSPORT:
        raise InvalidValueError("not_for_this_category", field="transport_direction")
    if task.category == DutyCategory.TRANSPORT and not task.place:
        raise InvalidValueError("transport_requires_place", field="place")
    is_departure = task.transport_direction == TransportDirection.DEPARTURE
    if is_departure and task.status == TaskStatus.DONE and not task.security_gate_confirmed:
        raise InvalidValueError("security_gate_unconfirmed", field="security_gate_confirmed")


def check_task_schedule(task: SupportTask, worker: Worker) -> None:
    if task.category != DutyCategory.GUIDANCE:
        return
    if worker.employment_status != EmploymentStatus.PRE_ENTRY:
        raise InvalidValueError("guidance_requires_pre_entry", field="category")
    if worker.residence_app_date and to_japan_date(task.scheduled_at) >= worker.residence_app_date:
        raise InvalidValueError(
            "guidance_after_application", field="scheduled_at", date=worker.residence_app_date
        )


def check_status_transition(task: SupportTask, status: TaskStatus) -> None:
    if status not in STATUS_TRANSITIONS[task.status]:
        raise ConflictError("task_already_closed", field="status")
