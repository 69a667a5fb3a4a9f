"""The sheets of a period's records. Each starts from its domain's visibility query."""

from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import QueryableAttribute

from otonari.consultations.models import Consultation
from otonari.consultations.queries import select_visible_consultations
from otonari.consultations.statements import describe_matter
from otonari.core.i18n import translate
from otonari.core.periods import PeriodQuery, build_period_condition
from otonari.deadlines.models import Deadline
from otonari.deadlines.queries import select_visible_deadlines
from otonari.exports.values import format_enum, format_name
from otonari.exports.workbook import Columns, Sheet
from otonari.interviews.items import ITEMS
from otonari.interviews.models import Interview
from otonari.meetings.models import Meeting
from otonari.meetings.queries import select_visible_meetings
from otonari.tasks.models import SupportTask
from otonari.tasks.queries import select_visible_tasks
from otonari.tasks.templates import get_task_title
from otonari.users.models import User
from otonari.violation_reports.models import ViolationReport
from otonari.workers.models import Worker


def describe_problems(interview: Interview | None) -> str | None:
    if interview is None:
        return None
    problems = [
        f"{translate(f'interviewItems.{item}')}: {interview.answers[item]['details']}"
        for item in ITEMS
        if interview.answers[item]["has_problem"]
    ]
    return "\n".join(problems) or translate("exportValues.noProblems")


CASE_COLUMNS: Columns = {
    "case_number": lambda row: row.case_number,
    "display_name": lambda row: format_name(row[0].worker_name),
}
TASK_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "date_time": lambda row: row.SupportTask.effective_at,
    "duty": lambda row: translate(f"exportColumns.duties.{row.SupportTask.category}"),
    "title": lambda row: get_task_title(row.SupportTask),
    "place": lambda row: row.SupportTask.place,
    "assignee": lambda row: format_name(row.SupportTask.assignee_name),
    "status": lambda row: format_enum("taskStatus", row.SupportTask.status),
    "notes": lambda row: row.SupportTask.notes,
    "result": lambda row: row.SupportTask.outcome,
    "closed_on": lambda row: row.SupportTask.closed_at,
    "closed_by": lambda row: format_name(row.SupportTask.closed_by_name),
}
MEETING_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "date_time": lambda row: row.Meeting.held_at,
    "attendees": lambda row: ", ".join(
        translate(f"exportValues.attendee.{role}") for role in row.Meeting.attendees
    ),
    "summary": lambda row: row.Meeting.summary,
    "worker_interview": lambda row: describe_problems(row.Meeting.worker_interview),
    "supervisor_interview": lambda row: describe_problems(row.Meeting.supervisor_interview),
    "issues_found": lambda row: row.Meeting.issues_found,
    "report_summary": lambda row: row.ViolationReport and row.ViolationReport.summary,
    "report_authority": lambda row: row.ViolationReport and row.ViolationReport.authority,
    "report_filed_at": lambda row: row.ViolationReport and row.ViolationReport.filed_at,
    "status": lambda row: format_enum("meetingStatus", row.Meeting.status),
    "correction_reason": lambda row: row.Meeting.correction_reason,
    "recorded_by": lambda row: format_name(row.Meeting.recorded_by_name),
}
CONSULTATION_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "date_time": lambda row: row.Consultation.received_at,
    "topic": lambda row: translate(f"consultationTopics.{row.Consultation.topic}"),
    "matter": lambda row: describe_matter(row.Consultation),
    "status": lambda row: format_enum("consultationStatus", row.Consultation.status),
    "result": lambda row: row.Consultation.result,
    "referred_to": lambda row: row.Consultation.referred_to,
    "handled_by": lambda row: format_name(row.Consultation.handled_by_name),
    "closed_on": lambda row: row.Consultation.resolved_at,
}
DEADLINE_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "due_on": lambda row: row.Deadline.due_on,
    "title": lambda row: translate(f"deadlineKinds.{row.Deadline.kind}"),
    "trigger_date": lambda row: row.Deadline.trigger_date,
    "closed_on": lambda row: row.Deadline.closed_on,
    "closed_by": lambda row: format_name(row.Deadline.closed_by_name),
    "notes": lambda row: row.Deadline.note,
}


def define_sheet(
    name: str, statement: Select[*tuple[Any, ...]], sort_column: QueryableAttribute[Any], columns: Columns
) -> Sheet:
    model = statement.column_descriptions[0]["entity"]
    case_number = select(Worker.case_number).where(Worker.id == model.worker_id).label("case_number")
    return Sheet(name, statement.add_columns(case_number).order_by(sort_column, model.id), columns)


def define_record_sheets(staff: User, period: PeriodQuery) -> list[Sheet]:
    tasks = select_visible_tasks(staff).where(build_period_condition(SupportTask.effective_at, period))
    meetings = (
        select_visible_meetings(staff)
        .where(build_period_condition(Meeting.held_at, period))
        .outerjoin(ViolationReport, ViolationReport.meeting_id == Meeting.id)
        .add_columns(ViolationReport)
    )
    consultations = select_visible_consultations(staff).where(
        build_period_condition(Consultation.received_at, period)
    )
    deadlines = select_visible_deadlines(staff).where(
        Deadline.due_on.between(period.date_from, period.date_to)
    )
    return [
        define_sheet("tasks", tasks, SupportTask.effective_at, TASK_COLUMNS),
        define_sheet("meetings", meetings, Meeting.held_at, MEETING_COLUMNS),
        define_sheet("consultations", consultations, Consultation.received_at, CONSULTATION_COLUMNS),
        define_sheet("deadlines", deadlines, Deadline.due_on, DEADLINE_COLUMNS),
    ]
