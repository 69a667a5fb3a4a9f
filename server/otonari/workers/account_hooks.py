from otonari.core.runtime import Transaction
from otonari.duty_overrides.queries import select_visible_duty_overrides
from otonari.duty_overrides.schemas import DutyOverrideResponse
from otonari.meetings.queries import select_visible_meetings
from otonari.meetings.schemas import WorkerMeetingResponse
from otonari.tasks.queries import select_visible_tasks
from otonari.tasks.schemas import TaskResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User
from otonari.violation_reports.queries import select_visible_reports
from otonari.violation_reports.schemas import WorkerViolationReportResponse
from otonari.workers.queries import select_visible_workers
from otonari.workers.schemas import WorkerResponse


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    return {
        "workerProfile": await export_records(transaction, select_visible_workers(user), WorkerResponse),
        "tasks": await export_records(transaction, select_visible_tasks(user), TaskResponse),
        "dutyOverrides": await export_records(
            transaction, select_visible_duty_overrides(user), DutyOverrideResponse
        ),
        "meetings": await export_records(transaction, select_visible_meetings(user), WorkerMeetingResponse),
        "violationReports": await export_records(
            transaction, select_visible_reports(user), WorkerViolationReportResponse
        ),
    }
