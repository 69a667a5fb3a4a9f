from sqlalchemy import Select, exists

from otonari.cases.queries import select_case_records
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.users.models import Role, User
from otonari.violation_reports.models import ReportStatus, ViolationReport

# The meeting found issues, and its report is neither filed nor declared unnecessary.
HAS_PENDING_REPORT = Meeting.issues_found & ~exists().where(
    ViolationReport.meeting_id == Meeting.id,
    (ViolationReport.status == ReportStatus.FILED) | (ViolationReport.no_report_reason != ""),
)
LACKS_INTERVIEW = Meeting.worker_interview_id.is_(None) | Meeting.supervisor_interview_id.is_(None)


def select_visible_meetings(user: User) -> Select[Meeting]:
    statement = select_case_records(Meeting, user)
    if user.role == Role.WORKER:
        return statement.where(Meeting.status != MeetingStatus.VOIDED)
    return statement
