from sqlalchemy import Select

from otonari.cases.queries import select_case_records
from otonari.users.models import Role, User
from otonari.violation_reports.models import ReportStatus, ViolationReport


def select_visible_reports(user: User) -> Select[ViolationReport]:
    statement = select_case_records(ViolationReport, user)
    if user.role == Role.WORKER:
        return statement.where(ViolationReport.status == ReportStatus.FILED)
    return statement
