"""The sheets of a period's records. Each starts from its domain's visibility query."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, column, func, select
from sqlalchemy.dialects.postgresql import JSONB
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


def select_problems(interview_id: QueryableAttribute[UUID | None]) -> ScalarSelect[Any]:
    """{item: details} for the items with a problem. NULL if `interview_id` is NULL."""
    answers = func.jsonb_each(Interview.answers).table_valued("key", column("value", JSONB))
    problems = select(func.jsonb_object_agg(answers.c.key, answers.c.value["details"], type_=JSONB)).where(
        answers.c.value["has_problem"].as_boolean()
    )
    problems_or_empty = func.coalesce(problems.scalar_subquery(), func.jsonb_build_object())
    return select(problems_or_empty).where(Interview.id == interview_id).scalar_subquery()


def describe_problems(details_by_item: dict[str, str] | None) -> str | None:
    if details_by_item is None:
        return None
    problems = [
        f"{translate(f'interviewItems.{item}')}: {details_by_item[item]}"
        for item in ITEMS
        if item in details_by_item
    ]
    return "\n".join(problems) or translate("exportValues.noProblems")


CASE_COLUMNS: Columns = {
    "case_number": lambda row: row.case_number,
    "display_name": lambda row: format_name(row.worker_name),
}
TASK_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "date_time": lambda row: row.effective_at,
    "duty": lambda row: translate(f"exportColumns.duties.{row.category}"),
    "title": lambda row: get_task_title(row),
    "place": lambda row: row.place,
    "assignee": lambda row: format_name(row.assignee_name),
    "status": lambda row: format_enum("taskStatus", row.status),
    "notes": lambda row: row.notes,
    "result": lambda row: row.outcome,
    "closed_on": lambda row: row.closed_at,
    "closed_by": lambda row: format_name(row.closed_by_name),
}
MEETING_COLUMNS: Columns = {
    **CASE_COLUMNS,
    "date_time": lambda row: row.held_at,
    "attendees": lambda row: ", ".join(translate(f"exportValues.attendee.{role}") for role in row.attendees),
    "summary": lambda row: row.summary,
    "worker_interview": lambda row: describe_problems(row.worker_problems),
    "supervisor_interview": lambda row: describe_problems(row.supervisor_problems),
    "issues_found": lambda row: row.issues_found,
    "report_summary": lambda row: row.report_summary,
    "report_authority": lambda row: row.authority,
    "report_filed_at": lambda row: row.filed_at,
    "status": lambda row: format_enum("meetingStatus", row.status),
    "correction_reason": lambda row: row.correction_reason,
    "recorded_by": lambda row: format_name(row.recorded_by_name),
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
    model = sort_column.class_
    case_number = select(Worker.case_number).where(Worker.id == model.worker_id).label("case_number")
    return Sheet(
        name,
        statement.add_columns(case_number, model.worker_name.label("worker_name")).order_by(
            sort_column, model.id
        ),
        columns,
    )


def select_task_rows(staff: User) -> Select[*tuple[Any, ...]]:
    return select_visible_tasks(staff).with_only_columns(
        SupportTask.effective_at,
        SupportTask.category,
        SupportTask.template_key,
        SupportTask.title,
        SupportTask.place,
        SupportTask.assignee_name,
        SupportTask.status,
        SupportTask.notes,
        SupportTask.outcome,
        SupportTask.closed_at,
        SupportTask.closed_by_name,
    )


def select_meeting_rows(staff: User) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_meetings(staff)
        .outerjoin(ViolationReport, ViolationReport.meeting_id == Meeting.id)
        .with_only_columns(
            Meeting.held_at,
            Meeting.attendees,
            Meeting.summary,
            select_problems(Meeting.worker_interview_id).label("worker_problems"),
            select_problems(Meeting.supervisor_interview_id).label("supervisor_problems"),
            Meeting.issues_found,
            ViolationReport.summary.label("report_summary"),
            ViolationReport.authority,
            ViolationReport.filed_at,
            Meeting.status,
            Meeting.correction_reason,
            Meeting.recorded_by_name,
        )
    )


def define_record_sheets(staff: User, period: PeriodQuery) -> list[Sheet]:
    """Tasks and meetings are most of the rows, so they are selected as columns instead of ORM records."""
    tasks = select_task_rows(staff).where(build_period_condition(SupportTask.effective_at, period))
    meetings = select_meeting_rows(staff).where(build_period_condition(Meeting.held_at, period))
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
