from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import QueryableAttribute

from otonari.briefings.models import Briefing
from otonari.cases.queries import CaseRecordT, select_case_records
from otonari.consultations.models import Consultation
from otonari.consultations.queries import select_visible_consultations
from otonari.core.clock import get_japan_day_end, get_japan_day_start
from otonari.core.periods import PeriodQuery, build_period_condition
from otonari.deadlines.models import Deadline
from otonari.duty_overrides.models import DutyOverride
from otonari.housing.models import HousingRecord
from otonari.job_change_cases.models import JobChangeCase
from otonari.lessons.models import Lesson, LessonEnrollment
from otonari.meetings.models import Meeting
from otonari.tasks.models import SupportTask
from otonari.users.models import User
from otonari.violation_reports.models import ViolationReport
from otonari.visit_logs.models import VisitLog


def select_period_consultations(staff: User, period: PeriodQuery) -> Select[Consultation]:
    return (
        select_visible_consultations(staff)
        .where(build_period_condition(Consultation.received_at, period))
        .order_by(Consultation.received_at, Consultation.id)
    )


def build_ledger_statements(staff: User, worker_id: UUID, period: PeriodQuery) -> dict[str, Select[Any]]:
    """One statement per list that ledger.html reads."""

    def select_records(model: type[CaseRecordT], *conditions: ColumnElement[bool]) -> Select[CaseRecordT]:
        return select_case_records(model, staff).where(model.worker_id == worker_id, *conditions)

    def select_in_period(
        model: type[CaseRecordT], time_column: QueryableAttribute[Any]
    ) -> Select[CaseRecordT]:
        return select_records(model, build_period_condition(time_column, period)).order_by(time_column)

    return {
        "tasks": select_in_period(SupportTask, SupportTask.effective_at),
        "briefings": select_records(Briefing),
        "duty_overrides": select_records(DutyOverride).order_by(DutyOverride.created_at),
        "meetings": select_in_period(Meeting, Meeting.held_at),
        "reports": select_records(ViolationReport),
        "consultations": select_period_consultations(staff, period).where(
            Consultation.worker_id == worker_id
        ),
        "housing_records": select_records(HousingRecord),
        "job_change_cases": select_records(
            JobChangeCase,
            JobChangeCase.created_at <= get_japan_day_end(period.date_to),
            JobChangeCase.closed_at.is_(None)
            | (JobChangeCase.closed_at >= get_japan_day_start(period.date_from)),
        ).order_by(JobChangeCase.created_at),
        "lessons": select(Lesson)
        .join(LessonEnrollment, LessonEnrollment.lesson_id == Lesson.id)
        .where(
            LessonEnrollment.worker_id == worker_id,
            build_period_condition(LessonEnrollment.attended_at, period),
        )
        .order_by(Lesson.starts_at),
        "visit_logs": select_records(
            VisitLog, VisitLog.date.between(period.date_from, period.date_to)
        ).order_by(VisitLog.date),
        "deadlines": select(Deadline)
        .where(
            Deadline.worker_id == worker_id,
            Deadline.opens_on <= period.date_to,
            Deadline.due_on >= period.date_from,
        )
        .order_by(Deadline.due_on),
    }
